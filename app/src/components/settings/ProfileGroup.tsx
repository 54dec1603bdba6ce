import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMembership } from '../../hooks/useMembership';
import { space } from '../../theme';
import { Txt } from '../../ui';
import { AccountCard } from '../sign-in/AccountCard';
import { RolePill } from '../workspaces/RolePill';

export function ProfileGroup(): ReactElement {
  const { role, workspace } = useMembership();
  return (
    <AccountCard large>
      <View style={styles.place}>
        <RolePill role={role} />
        <Txt variant="preview" tone="inkSoft" numberOfLines={1} style={styles.name}>
          {workspace.name}
        </Txt>
      </View>
    </AccountCard>
  );
}

const styles = StyleSheet.create({
  place: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm, marginTop: space.xs },
  name: { flexShrink: 1 },
});
