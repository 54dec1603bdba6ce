import type { ListedMembership } from '@staff-messaging/contract/admin';
import type { Team, Workspace } from '@staff-messaging/contract/workspaces';
import { UsersRound } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedList, useWholeList } from '../api/lists';
import { MembershipForm, NewcomerForm } from '../forms/MemberForms';
import { confirmedAction, editAction } from '../forms/row-actions';
import { openDialog } from '../ui/dialogs';
import { AddButton, EntryRow, Intro, Listing, Pill } from '../ui/Listing';

function MemberRow({ member, teams }: { member: ListedMembership; teams: Team[] }): ReactElement {
  const { t } = useTranslation();
  const { displayName: name, workspaceId, userId, role, teamIds, active } = member;
  const turn = active ? 'end' : 'resume';
  return (
    <EntryRow
      name={name}
      badges={active ? <Pill>{t(`role.${role}`)}</Pill> : <Pill tone="danger">{t('members.ended')}</Pill>}
      actions={[
        active && editAction(<MembershipForm workspaceId={workspaceId} member={member} />),
        confirmedAction({
          label: t(`members.${turn}`),
          title: t(`members.${turn}Title`, { name }),
          body: t(`members.${turn}Body`),
          request: ['PUT', 'memberships', { workspaceId, userId, role, teamIds, active: !active }],
          destructive: active,
        }),
      ]}
    >
      <p className="details">
        <span>{member.email}</span>
        {teams.map((team) => teamIds.includes(team.id) && <span key={team.id}>{team.name}</span>)}
      </p>
    </EntryRow>
  );
}

export function MembersSection({ id: workspaceId }: Workspace): ReactElement {
  const { t } = useTranslation();
  const teams = useWholeList('teams', { workspaceId }).data ?? [];
  return (
    <>
      <Intro text={t('members.intro')}>
        <button onClick={() => openDialog(<MembershipForm workspaceId={workspaceId} />)}>
          {t('members.addExisting')}
        </button>
        <AddButton opens={<NewcomerForm workspaceId={workspaceId} />}>{t('members.addNew')}</AddButton>
      </Intro>
      <Listing
        list={usePagedList('memberships', { workspaceId })}
        empty={{ icon: UsersRound, title: t('members.empty'), hint: t('members.emptyHint') }}
      >
        {(member) => <MemberRow key={member.userId} member={member} teams={teams} />}
      </Listing>
    </>
  );
}
