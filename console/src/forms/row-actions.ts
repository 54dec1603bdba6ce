import i18next from 'i18next';
import type { ReactElement } from 'react';
import { adminRequest } from '../api/request';
import { openDialog } from '../ui/dialogs';
import { askFirst } from '../ui/Form';
import type { RowAction } from '../ui/Listing';

export function editAction(form: ReactElement, label: string = i18next.t('common.edit')): RowAction {
  return { label, run: () => openDialog(form) };
}

interface Confirmed {
  label: string;
  title: string;
  /** What will happen. */
  body: string;
  request: Parameters<typeof adminRequest>;
  destructive?: boolean;
  refusals?: Record<string, string>;
}

export function confirmedAction({ label, request, ...question }: Confirmed): RowAction {
  const save = async (): Promise<void> => void (await adminRequest(...request));
  return {
    label,
    destructive: question.destructive,
    run: () => askFirst({ ...question, action: label, save }),
  };
}

/** `inUse` says why the server won't delete one that has history. */
export function deleteAction(path: string, name: string, body: string, inUse?: string): RowAction {
  return confirmedAction({
    label: i18next.t('common.delete'),
    title: i18next.t('common.deleteTitle', { name }),
    body,
    request: ['DELETE', path],
    destructive: true,
    refusals: inUse ? { wrong_state: inUse } : undefined,
  });
}

export function retireAction(
  [method, path]: ['PUT' | 'PATCH', string],
  { name, retired }: { name: string; retired: boolean },
  body: string,
): RowAction {
  const { t } = i18next;
  return confirmedAction({
    request: [method, path, { retired: !retired }],
    ...(retired
      ? {
          label: t('common.restore'),
          title: t('common.restoreTitle', { name }),
          body: t('common.restoreBody'),
        }
      : { label: t('common.retire'), title: t('common.retireTitle', { name }), body, destructive: true }),
  });
}
