import { newNumber, type AdminNumber } from '@staff-messaging/contract/admin-channels';
import { displayPhone, readPhone } from '@staff-messaging/contract/phones';
import { numberKind, type Workspace } from '@staff-messaging/contract/workspaces';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useWholeList } from '../api/lists';
import { adminRequest, changesFrom } from '../api/request';
import { blankIsNull, Menu, TextEntry, type Choice } from '../ui/fields';
import { FormDialog } from '../ui/Form';
import { SecretDialog, WebhookAddress } from './SecretDialog';

interface NumberFormProps {
  workspace: Workspace;
  number?: AdminNumber;
}

type Typed = z.input<typeof newNumber>;

/** An address typed before the kind was changed is kept in the form, but not sent. */
const schema = z
  .custom<Typed>()
  .transform((typed): Typed => (typed.kind === 'virtual' ? typed : { ...typed, bridgeUrl: null }))
  .pipe(newNumber);

function NumberEntries({ workspace, number }: NumberFormProps): ReactElement {
  const { t } = useTranslation();
  const kind = useWatch<Typed, 'kind'>({ name: 'kind' });
  const holders = (useWholeList('memberships', { workspaceId: workspace.id }).data ?? [])
    .filter(({ active, userId }) => active || userId === number?.assignedUserId)
    .map(({ userId, displayName: name, email }): Choice => [userId, t('common.person', { name, email })]);

  function asE164(typed: string): string {
    const reading = readPhone(typed, workspace.country);
    return reading.ok ? reading.e164 : typed;
  }

  return (
    <>
      {!number && (
        <>
          <TextEntry
            name="e164"
            type="tel"
            label={t('numbers.number')}
            read={asE164}
            faults={{ invalid: t('numbers.invalid'), already_exists: t('numbers.taken') }}
          />
          <Menu
            name="kind"
            label={t('common.kind')}
            hint={t(`numbers.kindHint.${kind}`)}
            choices={numberKind.options.map((each) => [each, t(`numbers.kind.${each}`)])}
          />
        </>
      )}
      <Menu
        name="assignedUserId"
        label={t('numbers.holder')}
        hint={t(`numbers.holderHint.${kind}`)}
        read={blankIsNull}
        choices={[['', t('numbers.nobody')], ...holders]}
      />
      {kind === 'virtual' && (
        <TextEntry
          name="bridgeUrl"
          type="url"
          label={t('bridge.url')}
          hint={t('numbers.bridgeHint')}
          read={blankIsNull}
          faults={{ invalid: t('bridge.urlInvalid') }}
        />
      )}
      {number && kind === 'virtual' && <WebhookAddress path={`numbers/${number.id}`} />}
    </>
  );
}

export function NumberForm({ workspace, number }: NumberFormProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FormDialog
      title={number ? t('numbers.edit', { name: displayPhone(number.e164) }) : t('numbers.add')}
      schema={schema}
      values={
        number ?? {
          workspaceId: workspace.id,
          e164: '',
          kind: 'virtual',
          assignedUserId: null,
          bridgeUrl: null,
        }
      }
      save={async (fields) => {
        if (number)
          return void (await adminRequest('PATCH', `numbers/${number.id}`, changesFrom(number, fields)));
        const { id, secret } = await adminRequest<{ id: string; secret?: string }>('POST', 'numbers', fields);
        if (secret)
          return <SecretDialog path={`numbers/${id}`} name={displayPhone(fields.e164)} secret={secret} />;
      }}
    >
      <NumberEntries workspace={workspace} number={number} />
    </FormDialog>
  );
}
