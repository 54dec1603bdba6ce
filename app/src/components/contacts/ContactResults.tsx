import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useNavigation } from '@react-navigation/native';
import ContactRound from 'lucide-react-native/icons/contact-round';
import SearchX from 'lucide-react-native/icons/search-x';
import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ContactSearch } from '../../hooks/contacts/useContactSearch';
import { failureText } from '../../hooks/failure-text';
import { useMembership } from '../../hooks/useMembership';
import { useOffline } from '../../hooks/useOffline';
import type { BookEntry } from '../../lib/contacts/book-entry';
import { seedFromSearch } from '../../lib/contacts/contact-form';
import { space } from '../../theme';
import { Empty, LoadError, RowsSkeleton, Txt } from '../../ui';
import { ContactRow, type RowActions } from './ContactRow';
import { LetteredList } from './LetteredList';

interface ContactResultsProps extends RowActions {
  search: ContactSearch;
  typed: string;
  tags: readonly string[];
  selectedIds: ReadonlySet<string> | null;
}

function Nobody({ typed, tags }: Pick<ContactResultsProps, 'typed' | 'tags'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { country } = useMembership().workspace;
  const text = typed.trim();
  const add = {
    label: text ? t('contacts.addNamed', { text }) : t('contacts.add'),
    onPress: () => navigation.navigate('ContactEdit', seedFromSearch(text, country)),
  };
  const action = useOffline() ? undefined : add;
  if (text || tags.length > 0)
    return (
      <Empty icon={SearchX} title={t('contacts.noMatch')} hint={t('contacts.noMatchHint')} action={action} />
    );
  return (
    <Empty icon={ContactRound} title={t('contacts.empty')} hint={t('contacts.emptyHint')} action={action} />
  );
}

export function ContactResults({
  search,
  typed,
  tags,
  selectedIds,
  ...actions
}: ContactResultsProps): ReactElement {
  const { t } = useTranslation();
  const { rows, near, query, fromServer, loading, error } = search;
  const list = useRef<FlashListRef<BookEntry>>(null);
  useLayoutEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [typed, tags]);

  if (loading) return <RowsSkeleton rows={8} />;
  if (error) return <LoadError reason={failureText(error)} onRetry={search.reload} />;
  if (rows.length > 0 && !query && !fromServer)
    return <LetteredList key={tags.join()} entries={rows} selectedIds={selectedIds} {...actions} />;

  const shown = rows.length > 0 ? rows : near;
  return (
    <FlashList
      ref={list}
      data={shown}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <ContactRow
          entry={item}
          query={query}
          first={index === 0}
          last={index === shown.length - 1}
          checked={selectedIds?.has(item.id)}
          {...actions}
        />
      )}
      ListHeaderComponent={
        rows.length > 0 ? null : (
          <>
            <Nobody typed={typed} tags={tags} />
            {near.length > 0 && (
              <Txt variant="label" tone="inkSoft" role="heading" style={styles.near}>
                {t('contacts.near')}
              </Txt>
            )}
          </>
        )
      }
      onEndReached={search.loadMore}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: space.lg, paddingTop: space.sm },
  near: { paddingHorizontal: 14, paddingBottom: 5 },
});
