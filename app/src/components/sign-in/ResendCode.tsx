import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCountdown } from '../../hooks/useCountdown';
import { timerText } from '../../i18n/format';
import { space, TOUCH } from '../../theme';
import { Icon, Txt } from '../../ui';
import { BackdropLink } from './BackdropLink';

interface ResendCodeProps {
  /** When another code may be asked for. */
  at: number;
  disabled: boolean;
  onPress(): void;
}

export function ResendCode({ at, disabled, onPress }: ResendCodeProps): ReactElement {
  const { t } = useTranslation();
  const leftMs = useCountdown(at);
  if (leftMs === 0)
    return <BackdropLink label={t('signIn.code.resend')} disabled={disabled} onPress={onPress} />;
  return (
    <View style={styles.row}>
      <Icon glyph={Clock} size={16} tone="inkSoft" />
      <Txt variant="hint" tone="inkSoft" tabular style={styles.words}>
        {t('signIn.code.resendIn', { time: timerText(leftMs) })}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  words: { flexShrink: 1 },
});
