import { newAccount, type Account } from '@staff-messaging/contract/admin';
import { limits } from '@staff-messaging/contract/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { adminRequest, changesFrom } from '../api/request';
import { blankIsAbsent, TextEntry } from '../ui/fields';
import { FormDialog } from '../ui/Form';

/** Shown as it is typed, since the administrator has to pass it on. */
function PasswordEntry({ hint }: { hint: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <TextEntry
      name="password"
      label={t('common.password')}
      hint={hint}
      read={blankIsAbsent}
      faults={{ too_short: t('accounts.passwordShort', { count: limits.passwordMinChars }) }}
    />
  );
}

export function AccountEntries({ isNew }: { isNew: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <TextEntry name="displayName" label={t('common.name')} />
      <TextEntry
        name="email"
        type="email"
        label={t('common.email')}
        hint={isNew ? undefined : t('accounts.emailChangeHint')}
        faults={{ already_exists: t('accounts.emailTaken'), invalid: t('common.emailInvalid') }}
      />
      {isNew && <PasswordEntry hint={t('accounts.firstPasswordHint')} />}
    </>
  );
}

export const blankAccount = { displayName: '', email: '', password: undefined };

export function AccountForm({ account }: { account?: Account }): ReactElement {
  const { t } = useTranslation();
  return (
    <FormDialog
      title={account ? t('accounts.edit') : t('accounts.add')}
      schema={newAccount}
      values={account ? { displayName: account.displayName, email: account.email } : blankAccount}
      save={async (fields) => {
        await (account
          ? adminRequest('PATCH', `users/${account.id}`, changesFrom(account, fields))
          : adminRequest('POST', 'users', fields));
      }}
    >
      <AccountEntries isNew={!account} />
    </FormDialog>
  );
}

const newPassword = newAccount.pick({ password: true }).required();

export function PasswordForm({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation();
  return (
    <FormDialog
      title={t('accounts.passwordTitle', { name: account.displayName })}
      schema={newPassword}
      values={{ password: undefined }}
      save={async (fields) => void (await adminRequest('PATCH', `users/${account.id}`, fields))}
    >
      <PasswordEntry hint={t('accounts.newPasswordHint')} />
    </FormDialog>
  );
}
