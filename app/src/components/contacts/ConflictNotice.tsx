import { displayPhone } from '@staff-messaging/contract/phones';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { EditConflict } from '../../hooks/contacts/useContactSaving';
import { keepLeftToRight } from '../../i18n/direction';
import { errorText } from '../../i18n/errors';
import type { ContactField } from '../../lib/contacts/contact-form';
import { space } from '../../theme';
import { Banner, Button, Card, Txt } from '../../ui';

interface ConflictNoticeProps {
  conflict: EditConflict;
  onUseTheirs: (field: ContactField) => void;
}

export function ConflictNotice({
  conflict: { theirs, changed, clashing },
  onUseTheirs,
}: ConflictNoticeProps): ReactElement {
  const { t } = useTranslation();
  const shown = { ...theirs, phones: theirs.phones.map((phone) => keepLeftToRight(displayPhone(phone))) };
  return (
    <Card flush>
      <Banner icon={Users} title={errorText('edit_conflict')} body={t('contacts.edit.conflict')} />
      {changed.map((field) => (
        <View key={field} style={styles.change}>
          <View style={styles.words}>
            <Txt variant="label" tone="inkSoft">
              {t(`contacts.field.${field}`)}
            </Txt>
            <Txt variant="hint">{[shown[field]].flat().join('\n') || t('contacts.edit.emptied')}</Txt>
          </View>
          {clashing.includes(field) && (
            <Button variant="link" label={t('contacts.edit.useTheirs')} onPress={() => onUseTheirs(field)} />
          )}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  change: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  words: { flex: 1 },
});
