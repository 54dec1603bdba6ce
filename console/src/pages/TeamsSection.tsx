import { teamChange } from '@staff-messaging/contract/admin';
import type { Team, Workspace } from '@staff-messaging/contract/workspaces';
import { Network } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWholeList } from '../api/lists';
import { adminRequest } from '../api/request';
import { deleteAction, editAction } from '../forms/row-actions';
import { TextEntry } from '../ui/fields';
import { FormDialog } from '../ui/Form';
import { AddButton, EntryRow, Intro, Listing } from '../ui/Listing';

function TeamForm({ workspaceId, team }: { workspaceId: string; team?: Team }): ReactElement {
  const { t } = useTranslation();
  return (
    <FormDialog
      title={team ? t('teams.edit') : t('teams.add')}
      schema={teamChange}
      values={{ name: team?.name ?? '' }}
      save={async (fields) => {
        await (team
          ? adminRequest('PATCH', `teams/${team.id}`, fields)
          : adminRequest('POST', 'teams', { ...fields, workspaceId }));
      }}
    >
      <TextEntry name="name" label={t('common.name')} />
    </FormDialog>
  );
}

export function TeamsSection({ id: workspaceId }: Workspace): ReactElement {
  const { t } = useTranslation();
  const members = useWholeList('memberships', { workspaceId }).data;
  const sizeOf = ({ id }: Team): number =>
    members?.filter(({ active, teamIds }) => active && teamIds.includes(id)).length ?? 0;
  return (
    <>
      <Intro text={t('teams.intro')}>
        <AddButton opens={<TeamForm workspaceId={workspaceId} />}>{t('teams.add')}</AddButton>
      </Intro>
      <Listing
        list={useWholeList('teams', { workspaceId })}
        empty={{ icon: Network, title: t('teams.empty'), hint: t('teams.emptyHint') }}
      >
        {(team) => (
          <EntryRow
            key={team.id}
            name={team.name}
            actions={[
              editAction(<TeamForm workspaceId={workspaceId} team={team} />),
              deleteAction(`teams/${team.id}`, team.name, t('teams.deleteBody')),
            ]}
          >
            {members && <p className="details">{t('teams.size', { count: sizeOf(team) })}</p>}
          </EntryRow>
        )}
      </Listing>
    </>
  );
}
