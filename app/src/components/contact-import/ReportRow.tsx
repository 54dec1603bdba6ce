import type { ImportRow } from '@staff-messaging/contract/contact-import';
import Copy from 'lucide-react-native/icons/copy';
import Plus from 'lucide-react-native/icons/plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space, type Tone } from '../../theme';
import { Avatar, Card, Chip, Icon, Txt, type Glyph } from '../../ui';
import { valuesText } from './wording';

function Remark({ icon, tone, text }: { icon: Glyph; tone: Tone; text: string }): ReactElement {
  return (
    <View style={styles.remark}>
      <Icon glyph={icon} size={16} tone={tone} />
      <Txt variant="preview" tone={tone} numberOfLines={4} style={styles.fill}>
        {text}
      </Txt>
    </View>
  );
}

export const ReportRow = memo(function ReportRow({ item }: { item: ImportRow }): ReactElement {
  const { t } = useTranslation();
  const { row, contact, problems, duplicateOf, wouldAdd } = item;
  const name = contact.name || t('common.unknownContact');
  const details = valuesText({ phones: contact.phones, email: contact.email, company: contact.company });
  const added = valuesText(wouldAdd ?? {});
  return (
    <Card style={styles.card}>
      <View style={styles.top}>
        <Avatar name={name} size={40} />
        <View style={styles.fill}>
          <View style={styles.top}>
            <Txt variant="name" numberOfLines={2} style={styles.fill}>
              {name}
            </Txt>
            <Txt variant="caption" tone="inkFaint" tabular>
              {t('contactImport.row.number', { row })}
            </Txt>
          </View>
          {details ? (
            <Txt variant="preview" tone="inkSoft" numberOfLines={2}>
              {details}
            </Txt>
          ) : null}
          {contact.tags.length > 0 && (
            <View style={styles.tags}>
              {contact.tags.map((tag) => (
                <Chip key={tag} label={tag} />
              ))}
            </View>
          )}
        </View>
      </View>
      {duplicateOf && (
        <Remark
          icon={Copy}
          tone="accent"
          text={
            duplicateOf.row === null
              ? t('contactImport.row.sameAsContact', { name: duplicateOf.name })
              : t('contactImport.row.sameAsRow', { name: duplicateOf.name, row: duplicateOf.row })
          }
        />
      )}
      {added ? (
        <Remark icon={Plus} tone="inkSoft" text={t('contactImport.row.wouldAdd', { values: added })} />
      ) : null}
      {problems.map(({ code, value }, index) => (
        <Remark
          key={index}
          icon={TriangleAlert}
          tone="caution"
          text={t(`contactImport.problem.${code}`, { value })}
        />
      ))}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginHorizontal: space.lg, marginBottom: space.sm, padding: space.md },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  fill: { flex: 1 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs, marginTop: space.xs },
  remark: { flexDirection: 'row', gap: space.sm },
});
