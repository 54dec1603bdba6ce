import { FlashList } from '@shopify/flash-list';
import { contactQuery, contactSearchText, passes } from '@staff-messaging/contract/contact-search';
import BookUser from 'lucide-react-native/icons/book-user';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { keepLeftToRight } from '../../i18n/direction';
import type { AddressBookPerson } from '../../lib/contacts/import-source';
import { space } from '../../theme';
import { Button, Empty, Header, OptionRow, Screen, SearchField } from '../../ui';
import { BottomBar } from './BottomBar';

interface PeopleChoiceProps {
  people: AddressBookPerson[];
  onChoose: (people: AddressBookPerson[]) => void;
  onBack: () => void;
}

function searchTextOf({ name, company, phones, emails }: AddressBookPerson): string {
  // The numbers are as they were typed, not in E.164, so they are searched as words.
  return contactSearchText({ name, company, email: [...emails, ...phones].join(' | '), phones: [] });
}

/** Nobody leaves the phone unless they are ticked here. */
export function PeopleChoice({ people, onChoose, onBack }: PeopleChoiceProps): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [chosen, setChosen] = useState<ReadonlySet<AddressBookPerson>>(new Set());
  const searchTexts = useMemo(() => people.map(searchTextOf), [people]);
  const shown = useMemo(() => {
    const query = contactQuery(typed);
    return query ? people.filter((_, index) => passes(searchTexts[index] ?? '', query.match)) : people;
  }, [people, searchTexts, typed]);
  const allChosen = shown.length > 0 && shown.every((person) => chosen.has(person));

  function mark(some: AddressBookPerson[], on: boolean): void {
    const next = new Set(chosen);
    some.forEach((person) => (on ? next.add(person) : next.delete(person)));
    setChosen(next);
  }

  function renderPerson({ item }: { item: AddressBookPerson }): ReactElement {
    const address = keepLeftToRight(item.phones[0] ?? item.emails[0] ?? '');
    const name = item.name || item.company;
    return (
      <View style={styles.person}>
        <OptionRow
          multiple
          title={name || address}
          subtitle={name ? address : undefined}
          selected={chosen.has(item)}
          onPress={() => mark([item], !chosen.has(item))}
        />
      </View>
    );
  }

  const selectAll = (
    <Button
      inBar
      variant="link"
      label={allChosen ? t('contacts.select.none') : t('contacts.select.all')}
      onPress={() => mark(shown, !allChosen)}
    />
  );
  return (
    <Screen
      tone="panel"
      header={<Header title={t('contactImport.addressBook.title')} onBack={onBack} actions={selectAll} />}
    >
      <View style={styles.search}>
        <SearchField
          value={typed}
          onChangeText={setTyped}
          placeholder={t('contactImport.addressBook.search')}
        />
      </View>
      <FlashList
        data={shown}
        extraData={chosen}
        keyExtractor={({ id }) => id}
        renderItem={renderPerson}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={<Empty icon={BookUser} title={t('contactImport.addressBook.empty')} />}
      />
      <BottomBar>
        <Button
          label={t('contactImport.addressBook.preview', { count: chosen.size })}
          disabled={chosen.size === 0}
          onPress={() => onChoose(people.filter((person) => chosen.has(person)))}
        />
      </BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingVertical: space.md },
  person: { paddingHorizontal: space.lg, paddingBottom: space.sm },
});
