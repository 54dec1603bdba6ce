import { newTemplate, type AdminChannel } from '@staff-messaging/contract/admin-channels';
import { limits } from '@staff-messaging/contract/limits';
import type { Template } from '@staff-messaging/contract/templates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { adminRequest, changesFrom } from '../api/request';
import { Menu, TextEntry } from '../ui/fields';
import { FormDialog } from '../ui/Form';

/** Passed as values, since the catalogue writes its own placeholders the same way. */
const examples = { first: '{{1}}', second: '{{2}}' };

interface TemplateFormProps {
  channels: AdminChannel[];
  template?: Template;
}

export function TemplateForm({ channels, template }: TemplateFormProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FormDialog
      title={template ? t('templates.edit') : t('templates.add')}
      schema={newTemplate}
      values={template ?? { channelId: channels[0]?.id, name: '', language: 'en', body: '' }}
      save={async (fields) => {
        await (template
          ? adminRequest('PATCH', `templates/${template.id}`, changesFrom(template, fields))
          : adminRequest('POST', 'templates', fields));
      }}
    >
      {!template && (
        <Menu
          name="channelId"
          label={t('templates.channel')}
          choices={channels.map(({ id, displayName }) => [id, displayName])}
        />
      )}
      <TextEntry
        name="name"
        label={t('common.name')}
        hint={t('templates.nameHint')}
        faults={{ already_exists: t('templates.taken') }}
      />
      <TextEntry name="language" label={t('templates.language')} hint={t('templates.languageHint')} />
      <TextEntry
        name="body"
        rows={4}
        label={t('templates.body')}
        hint={t('templates.bodyHint', examples)}
        faults={{ too_many: t('templates.tooManyValues', { count: limits.templateValues }) }}
      />
    </FormDialog>
  );
}
