import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { Card, Header, Screen } from '../../ui';
import { OfflineBanner } from '../OfflineBanner';

interface CardListScreenProps<Item> {
  title: string;
  items: readonly Item[];
  keyOf: (item: Item) => string;
  cardOf: (item: Item) => ReactElement;
  /** Shown while there are no items: loading, a failure, or that there are none. */
  instead: ReactElement;
  onEndReached?: () => void;
  children?: ReactNode;
}

/** The frame of the screens that tidy the book. */
export function CardListScreen<Item>(props: CardListScreenProps<Item>): ReactElement {
  const { title, items, keyOf, cardOf, instead, onEndReached, children } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen insetBottom header={<Header title={title} onBack={navigation.goBack} />}>
      <OfflineBanner hint={t('contacts.offline')} />
      {items.length === 0 ? (
        instead
      ) : (
        <FlashList
          data={items}
          keyExtractor={keyOf}
          renderItem={({ item }) => (
            <View style={styles.item}>
              <Card flush>{cardOf(item)}</Card>
            </View>
          )}
          onEndReached={onEndReached}
          contentContainerStyle={styles.content}
        />
      )}
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { padding: space.lg }, item: { paddingBottom: 10 } });
