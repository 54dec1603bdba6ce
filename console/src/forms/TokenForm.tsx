import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { enterToken } from '../api/request';
import { TextEntry } from '../ui/fields';
import { useSaving } from '../ui/Form';

/** Nothing else fits in a header. */
const schema = z.object({
  token: z
    .string()
    .trim()
    .regex(/^[ -~]+$/),
});

export function TokenForm(): ReactElement {
  const { t } = useTranslation();
  const { form, submit, refusal } = useSaving({
    schema,
    values: { token: '' },
    save: ({ token }) => enterToken(token),
  });
  return (
    <FormProvider {...form}>
      <form noValidate onSubmit={submit}>
        <TextEntry
          name="token"
          type="password"
          autoComplete="current-password"
          label={t('token.label')}
          hint={t('token.hint')}
        />
        {refusal && (
          <p role="alert" className="callout danger">
            {refusal.message}
          </p>
        )}
        <button className="main">{t('token.signIn')}</button>
      </form>
    </FormProvider>
  );
}
