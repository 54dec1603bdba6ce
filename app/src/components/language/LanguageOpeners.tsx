import { closestLocale, languageNames } from '@staff-messaging/contract/locales';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Languages from 'lucide-react-native/icons/languages';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, FilterChip, ListRow } from '../../ui';
import { LanguageSheet } from './LanguageSheet';

export function LanguageRow(): ReactElement {
  const { t, i18n } = useTranslation();
  const [open, setOpen] = useState(false);
  const [name] = languageNames[closestLocale(i18n.language)];
  return (
    <Card flush>
      <ListRow
        icon={Languages}
        title={t('language.title')}
        subtitle={name}
        chevron
        onPress={() => setOpen(true)}
      />
      <LanguageSheet open={open} onClose={() => setOpen(false)} />
    </Card>
  );
}

export function LanguageChip(): ReactElement {
  const { t, i18n } = useTranslation();
  const [open, setOpen] = useState(false);
  const [name] = languageNames[closestLocale(i18n.language)];
  return (
    <View style={styles.corner}>
      <FilterChip
        label={name}
        aria-label={t('language.current', { name })}
        icon={Languages}
        trailingIcon={ChevronDown}
        onPress={() => setOpen(true)}
      />
      <LanguageSheet open={open} onClose={() => setOpen(false)} />
    </View>
  );
}

const styles = StyleSheet.create({ corner: { alignItems: 'flex-end' } });
