import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { percentText } from '../../i18n/format';
import type { ImportState } from '../../state/contact-import';
import { radius, space, themedStyles, usePalette } from '../../theme';
import { Button, LiveTxt, Txt } from '../../ui';

interface WorkProgressProps {
  work: NonNullable<ImportState['work']>;
  onCancel: () => void;
}

export function WorkProgress({
  work: { stage, fraction, cancellable },
  onCancel,
}: WorkProgressProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { accent } = usePalette();
  const label = t(`contactImport.work.${stage}`);
  const percent = Math.round(fraction * 100);
  return (
    <View style={styles.page}>
      <ActivityIndicator aria-hidden size="large" color={accent} />
      <LiveTxt variant="subheading" center>
        {label}
      </LiveTxt>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.done, { width: `${percent}%` }]} />
      </View>
      <Txt variant="preview" tone="inkSoft" tabular center>
        {percentText(fraction)}
      </Txt>
      {cancellable ? (
        <Button variant="link" label={t('common.cancel')} onPress={onCancel} />
      ) : (
        <Txt variant="preview" tone="inkSoft" center>
          {t('contactImport.work.mayLeave')}
        </Txt>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  page: { flex: 1, justifyContent: 'center', gap: space.md, padding: space.xxxl },
  track: { height: 8, borderRadius: radius.round, backgroundColor: palette.edge, overflow: 'hidden' },
  done: { height: '100%', borderRadius: radius.round, backgroundColor: palette.accentFill },
}));
