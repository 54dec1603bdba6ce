import type { Account, ListedMembership } from '@staff-messaging/contract/admin';
import { limits } from '@staff-messaging/contract/limits';
import { UsersRound } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedList, useWholeList } from '../api/lists';
import { AccountForm, PasswordForm } from '../forms/AccountForms';
import { confirmedAction, editAction } from '../forms/row-actions';
import { AddButton, EntryRow, Intro, Listing, Pill } from '../ui/Listing';
import { PageTitle } from '../ui/navigation';

interface AccountRowProps {
  account: Account;
  /** Its active memberships, once they are known. */
  held: ListedMembership[] | undefined;
}

function AccountRow({ account, held }: AccountRowProps): ReactElement {
  const { t } = useTranslation();
  const { id, displayName: name, disabled } = account;
  const turn = disabled ? 'enable' : 'disable';
  return (
    <EntryRow
      name={name}
      badges={
        <>
          {disabled && <Pill tone="danger">{t('accounts.disabled')}</Pill>}
          {!account.hasPassword && <Pill>{t('accounts.codeOnly')}</Pill>}
          {held?.length === 0 && <Pill tone="caution">{t('accounts.noWorkspace')}</Pill>}
        </>
      }
      actions={[
        editAction(<AccountForm account={account} />),
        editAction(<PasswordForm account={account} />, t('accounts.setPassword')),
        confirmedAction({
          label: t('accounts.signOut'),
          title: t('accounts.signOutTitle', { name }),
          body: t('accounts.signOutBody'),
          request: ['POST', `users/${id}/sign-out`],
        }),
        confirmedAction({
          label: t(`accounts.${turn}`),
          title: t(`accounts.${turn}Title`, { name }),
          body: t(`accounts.${turn}Body`),
          request: ['PATCH', `users/${id}`, { disabled: !disabled }],
          destructive: !disabled,
        }),
      ]}
    >
      <p className="details">
        <span>{account.email}</span>
        {held?.map(({ workspaceId, workspaceName: workspace, role }) => (
          <span key={workspaceId}>{t('accounts.roleAt', { role: t(`role.${role}`), workspace })}</span>
        ))}
      </p>
    </EntryRow>
  );
}

export function AccountsPage(): ReactElement {
  const { t } = useTranslation();
  const [q, setQ] = useState('');
  const memberships = useWholeList('memberships').data;
  const empty = q
    ? { title: t('common.noMatch'), hint: t('accounts.noMatchHint') }
    : { title: t('accounts.empty'), hint: t('accounts.emptyHint') };
  return (
    <>
      <PageTitle>{t('accounts.title')}</PageTitle>
      <Intro text={t('accounts.intro')}>
        <AddButton opens={<AccountForm />}>{t('accounts.add')}</AddButton>
      </Intro>
      <input
        type="search"
        aria-label={t('accounts.search')}
        placeholder={t('accounts.search')}
        maxLength={limits.queryChars}
        value={q}
        onChange={({ target }) => setQ(target.value)}
      />
      <Listing list={usePagedList('users', { q })} empty={{ icon: UsersRound, ...empty }}>
        {(account) => (
          <AccountRow
            key={account.id}
            account={account}
            held={memberships?.filter(({ userId, active }) => active && userId === account.id)}
          />
        )}
      </Listing>
    </>
  );
}
