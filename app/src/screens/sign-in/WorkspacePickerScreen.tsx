import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { failureCode } from '../../api/failure';
import { useUserSession } from '../../auth/contexts';
import { DeleteAccountButton } from '../../components/settings/DeleteAccountButton';
import { SignOutButton } from '../../components/settings/SignOutButton';
import { UnsentGroup } from '../../components/settings/UnsentGroup';
import { AccountCard } from '../../components/sign-in/AccountCard';
import { Backdrop } from '../../components/sign-in/Backdrop';
import { Welcome } from '../../components/sign-in/Welcome';
import { WorkspaceChoices } from '../../components/workspaces/WorkspaceChoices';
import { errorText } from '../../i18n/errors';
import { space } from '../../theme';
import { LoadError, RowsSkeleton } from '../../ui';

/** Shown to a signed-in person while no workspace is open: there are several, or none, or they are loading. */
export function WorkspacePickerScreen(): ReactElement {
  const { t } = useTranslation();
  const { workspaces } = useUserSession();
  const state = useStore(workspaces.store);
  const { memberships, loadFailure } = state;
  const account = <AccountCard trailing={<SignOutButton asLink />} />;

  if (!memberships) {
    return (
      <Backdrop footer={account}>
        {loadFailure ? (
          <LoadError reason={errorText(failureCode(loadFailure))} onRetry={() => void workspaces.refresh()} />
        ) : (
          <RowsSkeleton rows={3} />
        )}
      </Backdrop>
    );
  }
  if (memberships.length === 0) {
    const footer = (
      <View style={styles.footer}>
        <UnsentGroup />
        {account}
        <DeleteAccountButton />
      </View>
    );
    return (
      <Backdrop footer={footer}>
        <Welcome title={t('common.askAdministrator')} subtitle={t('workspaces.none')} />
      </Backdrop>
    );
  }
  return (
    <Backdrop footer={account}>
      <Welcome title={t('workspaces.choose')} subtitle={t('workspaces.chooseHint')} />
      <View style={styles.choices}>
        <WorkspaceChoices state={state} onChoose={workspaces.choose} />
      </View>
    </Backdrop>
  );
}

const styles = StyleSheet.create({ footer: { gap: space.md }, choices: { marginHorizontal: -space.md } });
