import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import type { WorkspacesState } from '../../state/sessions';
import { Txt } from '../../ui';
import { WorkspaceCard } from './WorkspaceCard';

interface WorkspaceChoicesProps {
  state: WorkspacesState;
  onChoose(workspaceId: string): void;
}

export function WorkspaceChoices({ state, onChoose }: WorkspaceChoicesProps): ReactElement {
  const { t } = useTranslation();
  const mark = state.current ? t('workspaces.current') : t('workspaces.lastUsed');
  return (
    <View style={styles.list}>
      {state.memberships?.map((membership) => (
        <WorkspaceCard
          key={membership.workspaceId}
          membership={membership}
          mark={membership.workspaceId === state.lastUsedId ? mark : null}
          onPress={() => onChoose(membership.workspaceId)}
        />
      ))}
      <Txt variant="hint" tone="inkSoft" center style={styles.note}>
        {t('workspaces.missing')}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: 10 }, note: { marginTop: space.md } });
