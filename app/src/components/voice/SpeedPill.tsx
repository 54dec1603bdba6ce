import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useVoice } from '../../hooks/voice/useVoice';
import { numberText } from '../../i18n/format';
import { radius, space, TOUCH, usePalette, type Tone } from '../../theme';
import { Tap, Txt } from '../../ui';

export function SpeedPill({ tone }: { tone: Tone }): ReactElement {
  const { t } = useTranslation();
  const { player } = useVoice();
  const speed = useStore(player.store, (state) => state.speed);
  const borderColor = usePalette()[tone];
  return (
    <Tap aria-label={t('voice.speed', { speed })} onPress={player.cycleSpeed} style={styles.target}>
      <View style={[styles.pill, { borderColor }]}>
        <Txt variant="caption" weight={700} tone={tone} center>
          {`${numberText(speed)}×`}
        </Txt>
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH, height: TOUCH, justifyContent: 'center' },
  pill: { padding: space.xs, borderWidth: 1, borderRadius: radius.round },
});
