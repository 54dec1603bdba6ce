import {
  columnUse,
  textEncoding,
  type ImportColumn,
  type ReadingChoices,
} from '@staff-messaging/contract/contact-import';
import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../../theme';
import { Button, Card, Divider, Header, ListRow, OptionRow, Pill, Screen, Sheet } from '../../ui';
import { BottomBar } from './BottomBar';
import { encodingSamples } from './encoding-samples';

const SURE = { tone: 'accent', wash: 'accentWash' } as const;
const GUESSED = { tone: 'caution', wash: 'cautionWash' } as const;

interface ReadingChoiceProps {
  columns: ImportColumn[];
  initial: ReadingChoices;
  onApply: (choices: ReadingChoices) => void;
  onBack: () => void;
}

/** Maps columns by hand, and corrects the encoding of a file whose letters came out wrong. */
export function ReadingChoice({ columns, initial, onApply, onBack }: ReadingChoiceProps): ReactElement {
  const { t } = useTranslation();
  const [choices, setChoices] = useState(initial);
  const [sheet, setSheet] = useState<'use' | 'encoding' | null>(null);
  const [column, setColumn] = useState(columns[0]);
  const nameOf = ({ heading, index }: ImportColumn): string =>
    heading || t('contactImport.columns.unnamed', { number: index + 1 });
  const encodingName = (encoding?: string): string =>
    encoding?.toUpperCase() ?? t('contactImport.columns.automatic');

  function choose(change: Partial<ReadingChoices>): void {
    setChoices({ ...choices, ...change });
    setSheet(null);
  }

  function renderColumn(each: ImportColumn): ReactElement {
    const chosen = choices.columns[each.index];
    const colours = each.recognised || chosen ? SURE : GUESSED;
    return (
      <Fragment key={each.index}>
        <ListRow
          title={nameOf(each)}
          subtitle={each.example}
          trailing={<Pill label={t(`contactImport.use.${chosen ?? each.use}`)} {...colours} />}
          chevron
          onPress={() => {
            setColumn(each);
            setSheet('use');
          }}
        />
        <Divider />
      </Fragment>
    );
  }

  return (
    <Screen header={<Header title={t('contactImport.columns.title')} onBack={onBack} />}>
      <ScrollView contentContainerStyle={styles.page}>
        {columns.length > 0 && (
          <Card flush title={t('contactImport.columns.heading')}>
            {columns.map(renderColumn)}
          </Card>
        )}
        <Card flush>
          <ListRow
            title={t('contactImport.columns.letters')}
            subtitle={t('contactImport.columns.lettersOnly')}
            trailing={<Pill label={encodingName(choices.encoding)} />}
            chevron
            onPress={() => setSheet('encoding')}
          />
        </Card>
      </ScrollView>
      <BottomBar>
        <Button label={t('contactImport.columns.apply')} onPress={() => onApply(choices)} />
      </BottomBar>
      {column && (
        <Sheet open={sheet === 'use'} title={nameOf(column)} onClose={() => setSheet(null)}>
          {columnUse.options.map((use) => (
            <OptionRow
              key={use}
              title={t(`contactImport.use.${use}`)}
              selected={use === (choices.columns[column.index] ?? column.use)}
              onPress={() => choose({ columns: { ...choices.columns, [column.index]: use } })}
            />
          ))}
        </Sheet>
      )}
      <Sheet
        open={sheet === 'encoding'}
        title={t('contactImport.columns.letters')}
        onClose={() => setSheet(null)}
      >
        {[undefined, ...textEncoding.options].map((encoding) => (
          <OptionRow
            key={encoding ?? ''}
            title={encodingName(encoding)}
            subtitle={encoding && encodingSamples[encoding]}
            selected={encoding === choices.encoding}
            onPress={() => choose({ encoding })}
          />
        ))}
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { padding: space.lg, gap: space.lg },
});
