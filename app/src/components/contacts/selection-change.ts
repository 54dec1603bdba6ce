import { contactLimits } from '@staff-messaging/contract/contacts';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useContactWrites } from '../../hooks/contacts/useBook';
import { failureText } from '../../hooks/failure-text';
import { i18n } from '../../i18n';
import { errorText } from '../../i18n/errors';
import type { ContactWrites, SelectionChange, SelectionResult } from '../../state/contacts/contact-writes';
import { toast } from '../../ui';

function whyNot({ failure, refused: [refusal] }: SelectionResult): string {
  if (!refusal) return failureText(failure);
  if (refusal.code === 'too_many_tags') return i18n.t('contacts.tags.tooMany', { most: contactLimits.tags });
  return errorText(refusal.code);
}

function doneText(action: SelectionChange['action'], count: number): string {
  if (action === 'delete') return i18n.t('contacts.delete.done', { count });
  return action === 'restore'
    ? i18n.t('contacts.deleted.done', { count })
    : i18n.t('contacts.select.changed', { count });
}

/** Outside React, because Undo is tapped after the screen that deleted has gone. */
async function changeAndTell(writes: ContactWrites, change: SelectionChange): Promise<SelectionResult> {
  const result = await writes.changeMany(change);
  const { done, takenPhones } = result;
  const left = change.ids.length - done.length;
  const undo = (): void => void changeAndTell(writes, { action: 'restore', ids: done });
  const action =
    change.action === 'delete' && done.length > 0
      ? { label: i18n.t('common.undo'), onPress: undo }
      : undefined;
  if (left > 0) {
    toast({
      kind: 'error',
      title: i18n.t('contacts.select.unchanged', { count: left }),
      body: whyNot(result),
      action,
    });
  } else {
    const body = takenPhones.length > 0 ? i18n.t('contacts.deleted.phoneTaken') : undefined;
    toast({ kind: 'success', title: doneText(change.action, done.length), body, action });
  }
  return result;
}

/** Tags, untags, deletes or restores contacts, and says how it went. */
export function useSelectionChange(): UseMutationResult<SelectionResult, Error, SelectionChange> {
  const writes = useContactWrites();
  return useMutation({ mutationFn: (change) => changeAndTell(writes, change) });
}
