import { foldText } from '@staff-messaging/contract/fold';
import { languageNames, locales, type Locale } from '@staff-messaging/contract/locales';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useLanguageChoice } from '../../hooks/useLanguage';
import { space } from '../../theme';
import { OptionRow, Pill, SearchField, Sheet, toast, Txt } from '../../ui';
import { toastSaveFailure } from '../toast-failure';

interface LanguageSheetProps {
  open: boolean;
  onClose: () => void;
}

function Languages({ onClose }: Pick<LanguageSheetProps, 'onClose'>): ReactElement {
  const { t } = useTranslation();
  const { choice, onDevice, choose, needsRestart } = useLanguageChoice();
  const { height } = useWindowDimensions();
  const [typed, setTyped] = useState('');
  const sought = foldText(typed.trim());
  const found = locales.filter((locale) => foldText(languageNames[locale].join(' ')).includes(sought));
  const chosenFirst = [...found.filter((one) => one === choice), ...found.filter((one) => one !== choice)];

  const option = (value: Locale | null, title: string, subtitle?: string): ReactElement => (
    <OptionRow
      key={value}
      title={title}
      subtitle={subtitle === title ? undefined : subtitle}
      selected={value === choice}
      trailing={
        needsRestart(value ?? onDevice) && <Pill label={t('language.restarts')} tone="inkSoft" wash="well" />
      }
      onPress={() => {
        onClose();
        choose(value).then(
          (changed) => changed || toast({ title: t('calls.notice.inCall') }),
          toastSaveFailure,
        );
      }}
    />
  );

  return (
    <>
      <SearchField value={typed} onChangeText={setTyped} placeholder={t('language.search')} />
      {/* Tall whatever is found, so that the field stays put under the fingers. */}
      <View role="radiogroup" aria-label={t('language.title')} style={[styles.list, { minHeight: height }]}>
        {!sought && option(null, t('language.device'), languageNames[onDevice][0])}
        {chosenFirst.map((locale) => option(locale, languageNames[locale][0], languageNames[locale][1]))}
        {found.length === 0 && (
          <Txt variant="hint" tone="inkSoft" center>
            {t('language.noMatch')}
          </Txt>
        )}
      </View>
    </>
  );
}

export function LanguageSheet({ open, onClose }: LanguageSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet open={open} onClose={onClose} title={t('language.title')}>
      <Languages onClose={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ list: { gap: space.sm } });
