import { displayPhone } from '@staff-messaging/contract/phones';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ContactSummary } from '../../hooks/contacts/useContact';
import { copyText } from '../../hooks/copy-text';
import { i18n } from '../../i18n';
import { keepLeftToRight, textDirection } from '../../i18n/direction';
import { Avatar, buttonPair, Card, Tap, toast, Txt, type TxtProps } from '../../ui';
import { DetailRow } from './DetailRow';
import { TagChips } from './TagChips';

/** Copies on a long press, and as a named action for a screen reader. */
function copying(
  text: string,
): Pick<TxtProps, 'onLongPress' | 'accessibilityActions' | 'onAccessibilityAction'> {
  const copy = (): void =>
    void copyText(text).then(
      () => toast({ kind: 'success', title: i18n.t('common.copied') }),
      () => toast({ kind: 'error', title: i18n.t('common.error.internal') }),
    );
  return {
    onLongPress: copy,
    accessibilityActions: [{ name: 'longpress', label: i18n.t('common.copy') }],
    onAccessibilityAction: copy,
  };
}

export function ProfileCard({
  contact,
  children,
}: {
  contact: ContactSummary;
  children: ReactNode;
}): ReactElement {
  const { name, company, tags } = contact;
  return (
    <Card style={styles.profile}>
      <View style={styles.line}>
        <Avatar name={name} size={72} />
        <View style={styles.words}>
          <Txt variant="heading" role="heading" style={styles.name} {...copying(name)}>
            {name}
          </Txt>
          {company ? (
            <Txt variant="preview" tone="inkSoft" {...copying(company)}>
              {company}
            </Txt>
          ) : null}
          <TagChips tags={tags} />
        </View>
      </View>
      <View style={buttonPair.row}>{children}</View>
    </Card>
  );
}

export function AddressCard({
  contact: { phones, email },
}: {
  contact: ContactSummary;
}): ReactElement | null {
  const { t } = useTranslation();
  if (phones.length === 0 && !email) return null;
  return (
    <Card>
      {phones.map((phone, position) => (
        <DetailRow
          key={phone}
          icon={Phone}
          title={keepLeftToRight(displayPhone(phone))}
          subtitle={position === 0 ? t('contacts.detail.mainNumber') : t('contacts.detail.otherNumber')}
          {...copying(phone)}
        />
      ))}
      {email ? (
        <DetailRow
          icon={Mail}
          title={keepLeftToRight(email)}
          subtitle={t('contacts.field.email')}
          {...copying(email)}
        />
      ) : null}
    </Card>
  );
}

export function NotesCard({ notes }: { notes: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Tap {...copying(notes)}>
      <Card title={t('contacts.field.notes')}>
        <Txt variant="hint" tone="inkSoft" direction={textDirection(notes)}>
          {notes}
        </Txt>
      </Card>
    </Tap>
  );
}

const styles = StyleSheet.create({
  profile: { gap: 14 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  words: { flex: 1, gap: 2 },
  name: { fontSize: 20, lineHeight: 26 },
});
