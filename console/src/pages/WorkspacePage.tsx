import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Redirect } from 'wouter';
import { useWholeList } from '../api/lists';
import { Unready } from '../ui/Listing';
import { NavLink, PageTitle } from '../ui/navigation';
import { ChannelsSection } from './ChannelsSection';
import { FailuresSection } from './FailuresSection';
import { MembersSection } from './MembersSection';
import { NumbersSection } from './NumbersSection';
import { TeamsSection } from './TeamsSection';
import { TemplatesSection } from './TemplatesSection';

const sections = [
  ['members', MembersSection],
  ['teams', TeamsSection],
  ['channels', ChannelsSection],
  ['templates', TemplatesSection],
  ['numbers', NumbersSection],
  ['failures', FailuresSection],
] as const;

export function WorkspacePage({ id, section }: { id: string; section: string }): ReactElement {
  const { t } = useTranslation();
  const workspaces = useWholeList('workspaces');
  if (!workspaces.data) return <Unready list={workspaces} />;
  const workspace = workspaces.data.find((each) => each.id === id);
  const Section = sections.find(([name]) => name === section)?.[1];
  if (!workspace || !Section) return <Redirect replace to="/workspaces" />;
  return (
    <>
      <PageTitle>{workspace.name}</PageTitle>
      <nav className="tabs" aria-label={t('workspaces.sections')}>
        {sections.map(([name]) => (
          <NavLink key={name} href={`/workspaces/${id}/${name}`}>
            {t(`${name}.title`)}
          </NavLink>
        ))}
      </nav>
      <Section {...workspace} />
    </>
  );
}
