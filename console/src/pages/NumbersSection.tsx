import type { AdminNumber } from '@staff-messaging/contract/admin-channels';
import { displayPhone } from '@staff-messaging/contract/phones';
import type { Workspace } from '@staff-messaging/contract/workspaces';
import { Phone } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedList, useWholeList } from '../api/lists';
import { NumberForm } from '../forms/NumberForm';
import { deleteAction, editAction, retireAction } from '../forms/row-actions';
import { replaceSecretAction } from '../forms/SecretDialog';
import { AddButton, EntryRow, Intro, Listing, Pill } from '../ui/Listing';

interface NumberRowProps {
  workspace: Workspace;
  number: AdminNumber;
  holder: string | undefined;
}

function NumberRow({ workspace, number, holder }: NumberRowProps): ReactElement {
  const { t } = useTranslation();
  const { kind, retired, bridgeUrl } = number;
  const name = displayPhone(number.e164);
  const path = `numbers/${number.id}` as const;
  return (
    <EntryRow
      name={name}
      badges={
        <>
          <Pill>{t(`numbers.kind.${kind}`)}</Pill>
          {retired && <Pill tone="caution">{t('common.retired')}</Pill>}
          {kind === 'virtual' && !bridgeUrl && <Pill tone="caution">{t('numbers.noBridge')}</Pill>}
        </>
      }
      actions={[
        editAction(<NumberForm workspace={workspace} number={number} />),
        kind === 'virtual' && replaceSecretAction({ path, name }),
        retireAction(['PATCH', path], { name, retired }, t('numbers.retireBody')),
        deleteAction(path, name, t('numbers.deleteBody'), t('numbers.inUse')),
      ]}
    >
      <p className="details">
        <span>{number.assignedUserId ? holder : t('numbers.unassigned')}</span>
        {bridgeUrl && <bdi>{bridgeUrl}</bdi>}
      </p>
    </EntryRow>
  );
}

export function NumbersSection(workspace: Workspace): ReactElement {
  const { t } = useTranslation();
  const members = useWholeList('memberships', { workspaceId: workspace.id }).data;
  return (
    <>
      <Intro text={t('numbers.intro')}>
        <AddButton opens={<NumberForm workspace={workspace} />}>{t('numbers.add')}</AddButton>
      </Intro>
      <Listing
        list={usePagedList('numbers', { workspaceId: workspace.id })}
        empty={{ icon: Phone, title: t('numbers.empty'), hint: t('numbers.emptyHint') }}
      >
        {(number) => (
          <NumberRow
            key={number.id}
            workspace={workspace}
            number={number}
            holder={members?.find(({ userId }) => userId === number.assignedUserId)?.displayName}
          />
        )}
      </Listing>
    </>
  );
}
