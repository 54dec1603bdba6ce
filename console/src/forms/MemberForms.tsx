import {
  membershipGrant,
  newAccount,
  type Account,
  type ListedMembership,
} from '@staff-messaging/contract/admin';
import { role, type Role } from '@staff-messaging/contract/roles';
import { useRef, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWholeList } from '../api/lists';
import { adminRequest } from '../api/request';
import { Menu, Ticks, type Choice } from '../ui/fields';
import { FormDialog } from '../ui/Form';
import { Unready } from '../ui/Listing';
import { AccountEntries, blankAccount } from './AccountForms';

interface InWorkspace {
  workspaceId: string;
}

function TermsEntries({ workspaceId }: InWorkspace): ReactElement {
  const { t } = useTranslation();
  const teams = useWholeList('teams', { workspaceId }).data ?? [];
  const chosen = useWatch<{ role: Role }, 'role'>({ name: 'role' });
  return (
    <>
      <Menu
        name="role"
        label={t('members.role')}
        hint={t(`members.roleHint.${chosen}`)}
        choices={role.options.map((each) => [each, t(`role.${each}`)])}
      />
      {teams.length > 0 && (
        <Ticks name="teamIds" label={t('teams.title')} choices={teams.map(({ id, name }) => [id, name])} />
      )}
    </>
  );
}

const newcomer = newAccount.extend(membershipGrant.pick({ role: true, teamIds: true }).shape);

/** An account and its first membership, in one go. */
export function NewcomerForm({ workspaceId }: InWorkspace): ReactElement {
  const { t } = useTranslation();
  // If only the membership failed, saving again must not be refused for the account's own address.
  const made = useRef<Account>(undefined);
  return (
    <FormDialog
      title={t('members.addNew')}
      schema={newcomer}
      values={{ ...blankAccount, role: 'agent', teamIds: [] }}
      save={async ({ role, teamIds, ...account }) => {
        made.current = await (made.current
          ? adminRequest<Account>('PATCH', `users/${made.current.id}`, account)
          : adminRequest<Account>('POST', 'users', account));
        await adminRequest('PUT', 'memberships', { userId: made.current.id, workspaceId, role, teamIds });
      }}
    >
      <AccountEntries isNew />
      <TermsEntries workspaceId={workspaceId} />
    </FormDialog>
  );
}

function OutsiderMenu({ workspaceId }: InWorkspace): ReactElement {
  const { t } = useTranslation();
  const accounts = useWholeList('users');
  const members = new Set(useWholeList('memberships', { workspaceId }).data?.map(({ userId }) => userId));
  const outsiders = (accounts.data ?? [])
    .filter(({ id }) => !members.has(id))
    .map(({ id, displayName: name, email }): Choice => [id, t('common.person', { name, email })]);
  return (
    <>
      <Menu
        name="userId"
        label={t('members.account')}
        hint={accounts.data && outsiders.length === 0 ? t('members.nobodyLeft') : undefined}
        choices={[['', t('common.choose')], ...outsiders]}
      />
      {accounts.isError && <Unready list={accounts} />}
    </>
  );
}

export function MembershipForm({
  workspaceId,
  member,
}: InWorkspace & { member?: ListedMembership }): ReactElement {
  const { t } = useTranslation();
  return (
    <FormDialog
      title={member ? t('members.edit', { name: member.displayName }) : t('members.addExisting')}
      schema={membershipGrant}
      values={member ?? { workspaceId, userId: '', role: 'agent', teamIds: [] }}
      save={async (grant) => void (await adminRequest('PUT', 'memberships', grant))}
    >
      {!member && <OutsiderMenu workspaceId={workspaceId} />}
      <TermsEntries workspaceId={workspaceId} />
    </FormDialog>
  );
}
