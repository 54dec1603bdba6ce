import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { hasLargeText, space } from '../../theme';
import { Avatar, Card, Txt } from '../../ui';

interface AccountCardProps {
  large?: boolean;
  trailing?: ReactNode;
  /** Under the e-mail address. */
  children?: ReactNode;
}

/** Who is signed in. */
export function AccountCard({ large, trailing, children }: AccountCardProps): ReactElement {
  const { displayName, email } = useCurrentUser();
  const stacked = hasLargeText();
  return (
    <Card>
      <View style={styles.row}>
        {!stacked && <Avatar name={displayName} size={large ? 56 : 40} />}
        <View style={styles.words}>
          <Txt variant={large ? 'heading' : 'name'} numberOfLines={2}>
            {displayName}
          </Txt>
          <Txt variant="preview" tone="inkSoft" numberOfLines={stacked ? 2 : 1}>
            {email}
          </Txt>
          {children}
        </View>
        {!stacked && trailing}
      </View>
      {stacked && trailing}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, gap: 2 },
});
