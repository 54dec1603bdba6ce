import Backspace from 'lucide-react-native/icons/delete';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useShortWindow } from '../../hooks/useShortWindow';
import { isRightToLeft } from '../../i18n/direction';
import { radius, space, themedStyles } from '../../theme';
import { Icon, Tap, Txt } from '../../ui';

interface KeypadProps {
  onKey: (key: string) => void;
  /** With it, the keys spell a number: + and Delete stand where * and # would. */
  onErase?: () => void;
}

export function Keypad({ onKey, onErase }: KeypadProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  // A keypad is the same in every language.
  const row = [styles.row, isRightToLeft() && styles.unmirrored];
  const round = [styles.key, useShortWindow() && styles.small];
  const keys = (characters: string): ReactElement[] =>
    [...characters].map((key) => (
      <Tap key={key} onPress={() => onKey(key)} style={[round, styles.filled]}>
        <Txt variant="display" weight={500} center>
          {key}
        </Txt>
      </Tap>
    ));
  return (
    <View role="group" aria-label={t('calls.keypad')} style={styles.pad}>
      {['123', '456', '789'].map((characters) => (
        <View key={characters} style={row}>
          {keys(characters)}
        </View>
      ))}
      <View style={row}>
        {keys(onErase ? '+0' : '*0#')}
        {onErase && (
          <Tap aria-label={t('calls.erase')} onPress={onErase} style={round}>
            <Icon glyph={Backspace} size={26} />
          </Tap>
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  pad: { gap: space.sm },
  row: { flexDirection: 'row', justifyContent: 'center', gap: space.xxl },
  unmirrored: { flexDirection: 'row-reverse' },
  key: { width: 72, height: 72, alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  small: { width: 56, height: 56 },
  filled: { backgroundColor: palette.well },
}));
