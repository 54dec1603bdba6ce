import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement, type ReactNode } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { refusedFields } from '../../hooks/refused-fields';
import { useAttempt } from '../../hooks/useAttempt';
import { Button, Dialog, FieldError, Sheet } from '../../ui';
import { AskFirst } from './AskFirst';

interface EditorSheetProps<Typed extends FieldValues, Parsed> {
  title: string;
  form: UseFormReturn<Typed, unknown, Parsed>;
  save(fields: Parsed): Promise<unknown>;
  /** Absent where there is nothing to delete. */
  removal?: { name: string; warning: string; action(): Promise<void> };
  onClose(): void;
  children: ReactNode;
}

/** A small form that stays open until it is saved, and asks before dropping what was typed. */
export function EditorSheet<Typed extends FieldValues, Parsed>(
  props: EditorSheetProps<Typed, Parsed>,
): ReactElement {
  const { title, form, save, removal, onClose, children } = props;
  const { t } = useTranslation();
  const { busy, error, run } = useAttempt();
  const [asking, setAsking] = useState<'discard' | 'delete' | null>(null);
  const { isDirty } = form.formState;

  function markFields(failure: unknown): void {
    const fields = refusedFields(failure);
    if (!fields) throw failure;
    for (const [name, message] of Object.entries(fields))
      form.setError(name as FieldPath<Typed>, { message });
  }
  const submit = form.handleSubmit((fields) => run(() => save(fields).then(onClose, markFields)));

  return (
    <Sheet open title={title} onClose={isDirty ? () => setAsking('discard') : onClose}>
      {children}
      <FieldError error={error} />
      <Button label={t('common.save')} busy={busy} onPress={() => void submit()} />
      {removal && (
        <>
          <Button label={t('common.delete')} variant="dangerLink" onPress={() => setAsking('delete')} />
          <AskFirst
            open={asking === 'delete'}
            onClose={() => setAsking(null)}
            icon={Trash}
            danger
            title={t('preferences.deleteNamed', { name: removal.name })}
            body={removal.warning}
            confirmLabel={t('common.delete')}
            action={() => removal.action().then(onClose)}
          />
        </>
      )}
      <Dialog
        open={asking === 'discard'}
        onClose={() => setAsking(null)}
        icon={Trash}
        danger
        title={t('contacts.edit.discard')}
        body={t('contacts.edit.discardBody')}
        confirmLabel={t('common.discard')}
        onConfirm={onClose}
      />
    </Sheet>
  );
}
