import { newWorkspace } from '@staff-messaging/contract/admin';
import { dialledCountries } from '@staff-messaging/contract/countries';
import type { Workspace } from '@staff-messaging/contract/workspaces';
import i18next from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { adminRequest, changesFrom } from '../api/request';
import { Menu, TextEntry, Tick, type Choice } from '../ui/fields';
import { FormDialog } from '../ui/Form';

export function nameOfCountry(code: string): string {
  return new Intl.DisplayNames(i18next.language, { type: 'region' }).of(code) ?? code;
}

export function WorkspaceForm({ workspace }: { workspace?: Workspace }): ReactElement {
  const { t } = useTranslation();
  const values = workspace ?? {
    name: '',
    timezone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    country: dialledCountries.find((code) => code === new Intl.Locale(navigator.language).region) ?? '',
    partnersSeeAllContacts: false,
  };
  // A browser lists only one of a zone's names, and not UTC.
  const zones = [...new Set(['UTC', values.timezone, ...Intl.supportedValuesOf('timeZone')])].sort();
  const countries = dialledCountries
    .map((code): Choice => [code, nameOfCountry(code)])
    .sort(([, one], [, other]) => one.localeCompare(other));
  return (
    <FormDialog
      title={workspace ? t('workspaces.edit') : t('workspaces.add')}
      schema={newWorkspace}
      values={values}
      save={async (fields) => {
        await (workspace
          ? adminRequest('PATCH', `workspaces/${workspace.id}`, changesFrom(workspace, fields))
          : adminRequest('POST', 'workspaces', fields));
      }}
    >
      <TextEntry name="name" label={t('common.name')} />
      <Menu
        name="country"
        label={t('workspaces.country')}
        hint={t('workspaces.countryHint')}
        choices={[['', t('common.choose')], ...countries]}
      />
      <Menu name="timezone" label={t('workspaces.timezone')} choices={zones.map((zone) => [zone, zone])} />
      <Tick
        name="partnersSeeAllContacts"
        label={t('workspaces.partnersSeeAll')}
        hint={t('workspaces.partnersSeeAllHint')}
      />
    </FormDialog>
  );
}
