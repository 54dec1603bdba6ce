import MicOff from 'lucide-react-native/icons/mic-off';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCalls } from '../../hooks/calls/useCalls';
import { useParty } from '../../hooks/calls/useParty';
import type { HeldCall } from '../../state/calls/call-state';
import { BAR_GROWTH, space, themedStyles } from '../../theme';
import { Avatar, IconButton, Tap, Txt } from '../../ui';
import { CallStatus } from './CallStatus';
import { partyWords } from './wording';

interface CallBarProps {
  call: HeldCall;
  onOpen: () => void;
  onHeight: (height: number) => void;
}

/** A minimised call, above every screen. */
export function CallBar({ call, onOpen, onHeight }: CallBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { hangUp, setMuted } = useCalls();
  const { title, avatarName } = partyWords(useParty(call));
  return (
    <View
      onLayout={({ nativeEvent }) => onHeight(nativeEvent.layout.height)}
      style={[styles.bar, { paddingTop: useSafeAreaInsets().top }]}
    >
      <Tap onPress={onOpen} style={styles.call}>
        <Avatar name={avatarName} size={36} />
        <View style={styles.words}>
          <Txt variant="control" weight={700} numberOfLines={1} maxFontSizeMultiplier={BAR_GROWTH}>
            {title}
          </Txt>
          <CallStatus
            call={call}
            variant="caption"
            weight={600}
            tone="good"
            maxFontSizeMultiplier={BAR_GROWTH}
          />
        </View>
      </Tap>
      <IconButton
        icon={MicOff}
        variant="outline"
        label={t('calls.mute')}
        selected={call.muted}
        onPress={() => setMuted(!call.muted)}
      />
      <IconButton
        icon={PhoneOff}
        tone="onFill"
        label={t('calls.hangUp')}
        onPress={hangUp}
        style={styles.end}
      />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    backgroundColor: palette.goodWash,
  },
  call: { flex: 1, minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
  end: { backgroundColor: palette.dangerFill },
}));
