import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useContactSearch } from '../../hooks/contacts/useContactSearch';
import { SearchField, Sheet, Txt } from '../../ui';
import { ContactRow } from './ContactRow';

interface ContactPickerSheetProps {
  open: boolean;
  title: string;
  exceptId: string;
  onPick: (id: string) => void;
  onClose: () => void;
}

const MOST_ROWS = 20;
const NO_TAGS: string[] = [];

function Choices({ exceptId, onPick }: Pick<ContactPickerSheetProps, 'exceptId' | 'onPick'>): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const { rows, query } = useContactSearch(typed, NO_TAGS);
  const shown = rows.slice(0, MOST_ROWS).filter(({ id }) => id !== exceptId);
  return (
    <>
      <SearchField value={typed} onChangeText={setTyped} placeholder={t('contacts.search')} />
      {shown.length === 0 && <Txt tone="inkSoft">{t('contacts.noMatch')}</Txt>}
      <View>
        {shown.map((entry, at) => (
          <ContactRow
            key={entry.id}
            entry={entry}
            query={query}
            first={at === 0}
            last={at === shown.length - 1}
            onPress={onPick}
          />
        ))}
      </View>
    </>
  );
}

export function ContactPickerSheet({ exceptId, onPick, ...sheet }: ContactPickerSheetProps): ReactElement {
  return (
    <Sheet {...sheet}>
      <Choices exceptId={exceptId} onPick={onPick} />
    </Sheet>
  );
}
