import { zodResolver } from '@hookform/resolvers/zod';
import { fieldCode } from '@staff-messaging/contract/errors';
import { useState, type ReactElement, type ReactNode } from 'react';
import { FormProvider, useForm, type DefaultValues, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { queryClient } from '../api/lists';
import { Refusal } from '../api/request';
import { closeDialog, Modal, openDialog, useLeaveWarning } from './dialogs';
import { flashConfirmation } from './Notice';

interface SavingProps<Typed extends FieldValues, Parsed> {
  /** The server's own, so that most faults are shown without asking it. */
  schema: z.ZodType<Parsed, Typed>;
  /** Names every field, since the server's faults are matched to fields by these names. */
  values: DefaultValues<Typed>;
  save: (values: Parsed) => Promise<unknown>;
}

interface Saving<Typed extends FieldValues, Parsed> {
  form: ReturnType<typeof useForm<Typed, unknown, Parsed>>;
  submit: ReturnType<ReturnType<typeof useForm>['handleSubmit']>;
  /** A refusal that belongs to no field. */
  refusal: Refusal | undefined;
}

/** A field's error holds a code, the same whether the schema or the server found the fault. */
export function useSaving<Typed extends FieldValues, Parsed>({
  schema,
  values,
  save,
}: SavingProps<Typed, Parsed>): Saving<Typed, Parsed> {
  const [refusal, setRefusal] = useState<Refusal>();
  const form = useForm<Typed, unknown, Parsed>({
    defaultValues: values,
    resolver: zodResolver(schema, {
      error: (issue) => (issue.input === '' ? 'required' : fieldCode(issue as z.core.$ZodIssue)),
    }),
  });

  function showFaults(error: unknown): void {
    if (!(error instanceof Refusal)) throw error;
    const faults = Object.entries(error.fields).filter(([path]) => path.split('.')[0]! in values);
    faults.forEach(([path, message], index) =>
      form.setError(path.split('.')[0] as FieldPath<Typed>, { message }, { shouldFocus: index === 0 }),
    );
    if (faults.length === 0) setRefusal(error);
  }

  const submit = form.handleSubmit(async (parsed) => {
    setRefusal(undefined);
    await save(parsed).catch(showFaults);
    // Also after a refusal, which may mean that what is shown is out of date.
    void queryClient.invalidateQueries();
  });
  return { form, submit, refusal };
}

interface FormDialogProps<Typed extends FieldValues, Parsed> extends SavingProps<Typed, Parsed> {
  title: string;
  /** The main button. "Save" by default. */
  action?: string;
  destructive?: boolean;
  /** It may resolve with the dialog that comes next, such as one that shows a new secret. */
  save: (values: Parsed) => Promise<ReactElement | void>;
  /** A sentence of this form's own for a refusal's code. */
  refusals?: Record<string, string>;
  children: ReactNode;
}

export function FormDialog<Typed extends FieldValues, Parsed>(
  props: FormDialogProps<Typed, Parsed>,
): ReactElement {
  const { t } = useTranslation();
  const { title, action = t('common.save'), destructive, refusals, children } = props;
  const [leaving, setLeaving] = useState(false);
  const { form, submit, refusal } = useSaving({
    ...props,
    async save(values: Parsed) {
      const next = await props.save(values);
      openDialog(next ?? null);
      if (!next) flashConfirmation(t('common.saved'));
    },
  });
  const { isDirty, isSubmitting } = form.formState;
  useLeaveWarning(isDirty);

  function leave(): void {
    // The reply may hold a secret that is shown only once.
    if (isSubmitting) return;
    if (isDirty) setLeaving(true);
    else closeDialog();
  }

  return (
    <>
      <Modal title={title} onDismiss={leave}>
        <FormProvider {...form}>
          <form noValidate onSubmit={(event) => void (isSubmitting ? event.preventDefault() : submit(event))}>
            {children}
            {refusal && (
              <p role="alert" className="callout danger">
                {refusals?.[refusal.code] ?? refusal.message}
              </p>
            )}
            <div className="choices">
              <button type="button" onClick={leave}>
                {t('common.cancel')}
              </button>
              <button className={destructive ? 'destructive' : 'main'} aria-disabled={isSubmitting}>
                {isSubmitting ? t('common.saving') : action}
              </button>
            </div>
          </form>
        </FormProvider>
      </Modal>
      {leaving && (
        <Modal title={t('common.discardTitle')} onDismiss={() => setLeaving(false)}>
          <div className="choices">
            <button onClick={() => setLeaving(false)}>{t('common.keepEditing')}</button>
            <button className="destructive" onClick={closeDialog}>
              {t('common.discard')}
            </button>
          </div>
        </Modal>
      )}
    </>
  );
}

const nothing = z.object({});
type Question = Omit<FormDialogProps<object, object>, 'schema' | 'values' | 'children'> & { body: string };

export function askFirst({ body, ...question }: Question): void {
  openDialog(
    <FormDialog schema={nothing} values={{}} {...question}>
      <p>{body}</p>
    </FormDialog>,
  );
}
