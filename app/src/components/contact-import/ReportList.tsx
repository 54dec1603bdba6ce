import { FlashList } from '@shopify/flash-list';
import type { ImportReport } from '@staff-messaging/contract/contact-import';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Columns from 'lucide-react-native/icons/columns-3';
import Info from 'lucide-react-native/icons/info';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOffline } from '../../hooks/useOffline';
import { groupRows, type RowGroup } from '../../lib/contacts/import-rows';
import type { ImportState } from '../../state/contact-import';
import { space } from '../../theme';
import { Banner, Button, Card, Empty, IconDisc, ListRow, LiveTxt } from '../../ui';
import { BottomBar } from './BottomBar';
import { GroupTiles } from './GroupTiles';
import { ReportRow } from './ReportRow';
import { failureText } from './wording';

interface ReportListProps extends Pick<ImportState, 'saved' | 'failure' | 'choices'> {
  report: ImportReport;
  onAdjust: () => void;
  onSave: () => void;
  onDone: () => void;
}

/** What an import would do or, once saved, what it did. */
export function ReportList({
  report,
  saved,
  failure,
  choices,
  onAdjust,
  onSave,
  onDone,
}: ReportListProps): ReactElement {
  const { t } = useTranslation();
  const offline = useOffline();
  const groups = useMemo(() => groupRows(report.rows), [report]);
  const count = groups.created.length;
  const firstFilled = count > 0 ? 'created' : groups.duplicate.length > 0 ? 'duplicate' : 'problems';
  const [group, setGroup] = useState<RowGroup>(firstFilled);
  const { sheets, pictures, topRows } = report.leftOut;
  const unrecognised = report.columns.filter(
    ({ index, recognised }) => !recognised && !choices.columns[index],
  ).length;
  const readingHint =
    report.columns.length > 0 ? t('contactImport.columns.summary') : t('contactImport.columns.lettersOnly');

  const summary = (
    <View style={styles.summary}>
      {saved && (
        <View style={styles.result}>
          <IconDisc glyph={CircleCheck} size={56} tone="good" wash="goodWash" />
          <LiveTxt variant="heading" role="alert" center>
            {t('contactImport.report.result', { count })}
          </LiveTxt>
        </View>
      )}
      {!saved && (
        <Card flush>
          <ListRow
            icon={Columns}
            title={t('contactImport.columns.title')}
            subtitle={
              unrecognised > 0
                ? t('contactImport.columns.unrecognised', { count: unrecognised })
                : readingHint
            }
            chevron
            onPress={onAdjust}
          />
        </Card>
      )}
      {sheets.length > 0 && (
        <Banner
          inset
          icon={Info}
          title={t('contactImport.report.sheetsLeftOut', { names: sheets.join(' · ') })}
        />
      )}
      {topRows.length > 0 && (
        <Banner
          inset
          icon={Info}
          title={t('contactImport.report.topRowsLeftOut', { rows: topRows.join(' · ') })}
        />
      )}
      {pictures > 0 && (
        <Banner
          inset
          kind="info"
          icon={Info}
          title={t('contactImport.report.picturesLeftOut', { count: pictures })}
        />
      )}
      <GroupTiles groups={groups} saved={saved} value={group} onChange={setGroup} />
    </View>
  );

  return (
    <>
      <FlashList
        data={groups[group]}
        keyExtractor={({ row }) => String(row)}
        renderItem={({ item }) => <ReportRow item={item} />}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={summary}
        ListEmptyComponent={<Empty icon={CircleCheck} title={t('contactImport.report.empty')} />}
      />
      <BottomBar>
        {failure && (
          <Banner
            inset
            kind="danger"
            icon={CircleAlert}
            title={failureText(failure)}
            body={failure.whileSaving ? t('contactImport.refusal.interrupted') : undefined}
          />
        )}
        {saved ? (
          <Button label={t('common.done')} onPress={onDone} />
        ) : (
          <Button
            label={
              count > 0 ? t('contactImport.report.confirm', { count }) : t('contactImport.report.nothingNew')
            }
            disabled={count === 0 || offline}
            onPress={onSave}
          />
        )}
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { padding: space.lg, paddingBottom: space.md, gap: space.md },
  result: { alignItems: 'center', gap: space.sm, paddingVertical: space.md },
});
