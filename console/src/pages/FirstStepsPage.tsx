import type { Workspace } from '@staff-messaging/contract/workspaces';
import { Check } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedList, useWholeList } from '../api/lists';
import { onServer } from '../api/request';
import { ChannelChooser } from '../forms/ChannelChooser';
import { NewcomerForm } from '../forms/MemberForms';
import { WorkspaceForm } from '../forms/WorkspaceForm';
import { Copyable } from '../ui/Copyable';
import { AddButton, Intro, Unready } from '../ui/Listing';
import { PageTitle } from '../ui/navigation';

const SIGN_IN_CHECK_MS = 3000;

interface StepProps {
  name: 'workspace' | 'agent' | 'channel' | 'signIn';
  /** Who or what completed it. */
  doneBy: string | undefined;
  children: ReactNode;
}

function Step({ name, doneBy, children }: StepProps): ReactElement {
  const { t } = useTranslation();
  const done = doneBy !== undefined;
  return (
    <li className={done ? 'card done' : 'card'}>
      <span className="disc">{done && <Check role="img" aria-label={t('common.done')} />}</span>
      <div className="facts">
        <h2>{t(`start.${name}.title`)}</h2>
        <p>{done ? t(`start.${name}.done`, { name: doneBy }) : t(`start.${name}.todo`)}</p>
        {!done && children}
      </div>
    </li>
  );
}

function Steps({ workspace }: { workspace: Workspace | undefined }): ReactElement {
  const { t } = useTranslation();
  const member = usePagedList('memberships').data?.find(({ active }) => active);
  const channel = useWholeList('channels').data?.find(({ retired }) => !retired);
  const signIns = usePagedList(
    'audit',
    { action: 'signed_in', limit: '1' },
    { refetchInterval: SIGN_IN_CHECK_MS },
  );
  const signIn = signIns.data?.[0];
  return (
    <>
      <ol className="steps">
        <Step name="workspace" doneBy={workspace?.name}>
          <AddButton opens={<WorkspaceForm />}>{t('workspaces.add')}</AddButton>
        </Step>
        <Step name="agent" doneBy={member?.displayName}>
          {workspace && (
            <AddButton opens={<NewcomerForm workspaceId={workspace.id} />}>{t('members.addNew')}</AddButton>
          )}
        </Step>
        <Step name="channel" doneBy={channel?.displayName}>
          {workspace && (
            <AddButton opens={<ChannelChooser workspaceId={workspace.id} />}>{t('channels.add')}</AddButton>
          )}
        </Step>
        <Step name="signIn" doneBy={signIn && (signIn.email ?? t('audit.deletedAccount'))}>
          {member && (
            <>
              <Copyable label={t('start.serverAddress')} value={onServer('')} />
              <a className="button" href={onServer('')} target="_blank" rel="noreferrer">
                {t('start.openApp')}
              </a>
            </>
          )}
        </Step>
      </ol>
      {workspace && member && channel && signIn && (
        <div className="callout good">
          <p>{t('start.finished')}</p>
          <a className="button" href={`#/workspaces/${workspace.id}/members`}>
            {t('start.openWorkspace', { name: workspace.name })}
          </a>
        </div>
      )}
    </>
  );
}

export function FirstStepsPage(): ReactElement {
  const { t } = useTranslation();
  const workspaces = useWholeList('workspaces');
  return (
    <>
      <PageTitle>{t('start.title')}</PageTitle>
      <Intro text={t('start.intro')} />
      <Unready list={workspaces} />
      {workspaces.data && <Steps workspace={workspaces.data[0]} />}
    </>
  );
}
