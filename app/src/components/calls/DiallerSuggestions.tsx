import { displayPhone } from '@staff-messaging/contract/phones';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useContactSearch } from '../../hooks/contacts/useContactSearch';
import { space } from '../../theme';
import { Avatar, ListRow } from '../../ui';
import { phoneText } from './wording';

const MOST = 3;
const NO_TAGS: readonly string[] = [];

interface DiallerSuggestionsProps {
  typed: string;
  onPick: (phone: string) => void;
}

export function DiallerSuggestions({ typed, onPick }: DiallerSuggestionsProps): ReactElement | null {
  const { query, rows } = useContactSearch(typed, NO_TAGS);
  if (!query) return null;
  // A trunk prefix is typed, but is no part of a stored number.
  const digits = typed.replace(/\D/g, '').replace(/^0+/, '');
  const suggestions = rows.flatMap(({ name, phones }) => {
    const matching = phones.filter((phone) => phone.includes(digits));
    return (matching.length > 0 ? matching : phones).map((phone) => ({ name, phone }));
  });
  return (
    <View style={styles.list}>
      {suggestions.slice(0, MOST).map(({ name, phone }) => (
        <ListRow
          key={phone}
          title={name}
          subtitle={phoneText(phone)}
          leading={<Avatar name={name} size={36} />}
          onPress={() => onPick(displayPhone(phone))}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { marginHorizontal: -space.lg } });
