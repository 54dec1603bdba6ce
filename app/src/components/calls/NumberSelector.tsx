import PhoneOff from 'lucide-react-native/icons/phone-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOwnNumbers } from '../../hooks/calls/useOwnNumbers';
import { hasLargeText, radius, space, themedStyles } from '../../theme';
import { Banner, Tap, Txt } from '../../ui';
import { phoneText } from './wording';

/** The numbers to call from, or the reason why calling is off. */
export function NumberSelector(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { numbers, chosen, off, choose } = useOwnNumbers();
  if (off) return <Banner inset icon={PhoneOff} title={t(`calls.off.${off}`)} />;
  return (
    <View role="radiogroup" aria-label={t('calls.from')} style={styles.options}>
      {numbers.map(({ id, kind, e164 }) => {
        const checked = id === chosen?.id;
        return (
          <Tap
            key={id}
            role="radio"
            checked={checked}
            onPress={() => choose(id)}
            style={[styles.option, hasLargeText() && styles.wide, checked && styles.checked]}
          >
            <Txt variant="preview" weight={700} tone={checked ? 'accent' : 'ink'} center>
              {kind === 'virtual' ? t('calls.companyNumber') : t('calls.personalPhone')}
            </Txt>
            <Txt variant="caption" tone="inkSoft" center>
              {phoneText(e164)}
            </Txt>
          </Tap>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  option: {
    flexGrow: 1,
    flexBasis: '40%',
    minHeight: 52,
    justifyContent: 'center',
    padding: space.xs,
    borderWidth: 2,
    borderRadius: radius.option,
    borderColor: palette.edge,
  },
  wide: { flexBasis: '100%' },
  checked: { borderColor: palette.accent, backgroundColor: palette.accentWash },
}));
