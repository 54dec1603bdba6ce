import { auditAction, type AuditEntry } from '@staff-messaging/contract/admin';
import { ScrollText } from 'lucide-react';
import { useId, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedList, useWholeList } from '../api/lists';
import { dateAndTime } from '../i18n';
import { Options, type Choice } from '../ui/fields';
import { EntryRow, Intro, Listing, Pill } from '../ui/Listing';
import { PageTitle } from '../ui/navigation';

interface FilterMenuProps {
  label: string;
  choices: Choice[];
  onChoose: (value: string) => void;
}

function FilterMenu({ label, choices, onChoose }: FilterMenuProps): ReactElement {
  const { t } = useTranslation();
  const id = useId();
  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      <select id={id} onChange={({ target }) => onChoose(target.value)}>
        <Options choices={[['', t('common.all')], ...choices]} />
      </select>
    </div>
  );
}

function AuditRow({ entry, workspace }: { entry: AuditEntry; workspace: string | undefined }): ReactElement {
  const { t } = useTranslation();
  const { action, at, userId, email, networkAddress } = entry;
  const details = Object.entries(entry.details);
  return (
    <EntryRow
      name={t(`audit.action.${action}`)}
      badges={
        <>
          {entry.actor === 'administrator' && <Pill>{t('audit.byAdministrator')}</Pill>}
          {(action === 'sign_in_failed' || action === 'refresh_token_reused') && (
            <Pill tone="danger">{t('audit.refused')}</Pill>
          )}
        </>
      }
    >
      <p className="details">
        <time dateTime={at}>{dateAndTime(at)}</time>
        {userId && <span>{email ?? t('audit.deletedAccount')}</span>}
        {workspace && <span>{workspace}</span>}
        {networkAddress && <bdi>{networkAddress}</bdi>}
      </p>
      {details.length > 0 && (
        <p className="details recorded">
          {details.map(([name, value]) => (
            <code key={name}>{`${name}=${JSON.stringify(value)}`}</code>
          ))}
        </p>
      )}
    </EntryRow>
  );
}

export function AuditPage(): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<Record<string, string>>({});
  const workspaces = useWholeList('workspaces').data ?? [];
  const accounts = useWholeList('users').data ?? [];
  const choose = (name: string) => (value: string) => setFilter({ ...filter, [name]: value });
  return (
    <>
      <PageTitle>{t('audit.title')}</PageTitle>
      <Intro text={t('audit.intro')} />
      <div className="filters">
        <FilterMenu
          label={t('audit.event')}
          choices={auditAction.options.map((action) => [action, t(`audit.action.${action}`)])}
          onChoose={choose('action')}
        />
        <FilterMenu
          label={t('members.account')}
          choices={accounts.map(({ id, displayName: name, email }) => [
            id,
            t('common.person', { name, email }),
          ])}
          onChoose={choose('userId')}
        />
        <FilterMenu
          label={t('audit.workspace')}
          choices={workspaces.map(({ id, name }) => [id, name])}
          onChoose={choose('workspaceId')}
        />
      </div>
      <Listing
        list={usePagedList('audit', filter)}
        empty={{ icon: ScrollText, title: t('common.noMatch'), hint: t('audit.emptyHint') }}
      >
        {(entry) => (
          <AuditRow
            key={entry.id}
            entry={entry}
            workspace={workspaces.find(({ id }) => id === entry.workspaceId)?.name}
          />
        )}
      </Listing>
    </>
  );
}
