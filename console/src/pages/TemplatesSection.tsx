import type { Workspace } from '@staff-messaging/contract/workspaces';
import { FileText } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedList, useWholeList } from '../api/lists';
import { deleteAction, editAction } from '../forms/row-actions';
import { TemplateForm } from '../forms/TemplateForm';
import { AddButton, EntryRow, Intro, Listing, Pill } from '../ui/Listing';

export function TemplatesSection({ id: workspaceId }: Workspace): ReactElement {
  const { t } = useTranslation();
  const channels = useWholeList('channels', { workspaceId }).data ?? [];
  const inService = channels.filter(({ retired }) => !retired);
  const hint = inService.length > 0 ? t('templates.emptyHint') : t('templates.needsChannel');
  return (
    <>
      <Intro text={t('templates.intro')}>
        {inService.length > 0 && (
          <AddButton opens={<TemplateForm channels={inService} />}>{t('templates.add')}</AddButton>
        )}
      </Intro>
      <Listing
        list={usePagedList('templates', { workspaceId })}
        empty={{ icon: FileText, title: t('templates.empty'), hint }}
      >
        {(template) => (
          <EntryRow
            key={template.id}
            name={template.name}
            badges={<Pill>{template.language}</Pill>}
            actions={[
              editAction(<TemplateForm channels={inService} template={template} />),
              deleteAction(`templates/${template.id}`, template.name, t('templates.deleteBody')),
            ]}
          >
            <p className="quoted" dir="auto">
              {template.body}
            </p>
            <p className="details">{channels.find(({ id }) => id === template.channelId)?.displayName}</p>
          </EntryRow>
        )}
      </Listing>
    </>
  );
}
