import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BookBanner } from '../../components/contacts/BookBanner';
import { ContactResults } from '../../components/contacts/ContactResults';
import { ContactsHeader } from '../../components/contacts/ContactsHeader';
import { SelectionBar } from '../../components/contacts/SelectionBar';
import { TagFilters } from '../../components/contacts/TagFilters';
import { useContactSearch } from '../../hooks/contacts/useContactSearch';
import { useSelection } from '../../hooks/contacts/useSelection';
import { space } from '../../theme';
import { Screen, SearchField } from '../../ui';

export function ContactBookScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [typed, setTyped] = useState('');
  const [tags, setTags] = useState<string[]>([]);
  const search = useContactSearch(typed, tags);
  const selection = useSelection();
  const open = useCallback(
    (contactId: string) => navigation.navigate('Contact', { contactId }),
    [navigation],
  );
  return (
    <Screen header={<ContactsHeader selection={selection} found={search.everyRow} />}>
      <BookBanner />
      {(!selection.ids || typed !== '') && (
        <View style={styles.search}>
          <SearchField value={typed} onChangeText={setTyped} placeholder={t('contacts.search')} />
        </View>
      )}
      {(!selection.ids || tags.length > 0) && (
        <TagFilters counts={search.tagCounts} chosen={tags} onChange={setTags} />
      )}
      <View style={styles.list}>
        <ContactResults
          search={search}
          typed={typed}
          tags={tags}
          selectedIds={selection.ids}
          onPress={selection.ids ? selection.toggle : open}
          onLongPress={search.fromServer ? undefined : selection.toggle}
        />
      </View>
      {selection.ids && <SelectionBar selection={selection} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.xs },
  list: { flex: 1 },
});
