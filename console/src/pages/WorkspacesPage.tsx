import { Building2 } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWholeList } from '../api/lists';
import { editAction } from '../forms/row-actions';
import { nameOfCountry, WorkspaceForm } from '../forms/WorkspaceForm';
import { AddButton, EntryRow, Intro, Listing, Pill } from '../ui/Listing';
import { PageTitle } from '../ui/navigation';

export function WorkspacesPage(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <PageTitle>{t('workspaces.title')}</PageTitle>
      <Intro text={t('workspaces.intro')}>
        <AddButton opens={<WorkspaceForm />}>{t('workspaces.add')}</AddButton>
      </Intro>
      <Listing
        list={useWholeList('workspaces')}
        empty={{ icon: Building2, title: t('workspaces.empty'), hint: t('workspaces.emptyHint') }}
      >
        {(workspace) => (
          <EntryRow
            key={workspace.id}
            name={workspace.name}
            href={`#/workspaces/${workspace.id}/members`}
            badges={workspace.partnersSeeAllContacts && <Pill>{t('workspaces.partnersSeeAll')}</Pill>}
            actions={[editAction(<WorkspaceForm workspace={workspace} />)]}
          >
            <p className="details">
              <span>{nameOfCountry(workspace.country)}</span>
              <span>{workspace.timezone}</span>
            </p>
          </EntryRow>
        )}
      </Listing>
    </>
  );
}
