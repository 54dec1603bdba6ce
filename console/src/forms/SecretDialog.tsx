import i18next from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { adminRequest, onServer } from '../api/request';
import { Copyable } from '../ui/Copyable';
import { closeDialog, Modal, useLeaveWarning } from '../ui/dialogs';
import { askFirst } from '../ui/Form';
import type { RowAction } from '../ui/Listing';

interface Bridged {
  /** Under both `/api/admin` and `/api/hooks`. */
  path: `${'channels' | 'numbers'}/${string}`;
  name: string;
}

export function WebhookAddress({ path }: Pick<Bridged, 'path'>): ReactElement {
  const { t } = useTranslation();
  return <Copyable label={t('secret.webhook')} value={onServer(`api/hooks/${path}`)} />;
}

/** Escape does not close it, since the secret can't be shown again. */
export function SecretDialog({ path, name, secret }: Bridged & { secret: string }): ReactElement {
  const { t } = useTranslation();
  useLeaveWarning(true);
  return (
    <Modal title={t('secret.title', { name })}>
      <p className="callout caution">{t('secret.once')}</p>
      <Copyable label={t('secret.label')} value={secret} />
      <WebhookAddress path={path} />
      <button className="main" onClick={closeDialog}>
        {t('secret.done')}
      </button>
    </Modal>
  );
}

export function replaceSecretAction(bridged: Bridged): RowAction {
  const { t } = i18next;
  return {
    label: t('secret.replace'),
    run: () =>
      askFirst({
        title: t('secret.replaceTitle', { name: bridged.name }),
        body: t('secret.replaceBody'),
        action: t('secret.replace'),
        destructive: true,
        async save() {
          const { secret } = await adminRequest<{ secret: string }>('POST', `${bridged.path}/secret`);
          return <SecretDialog {...bridged} secret={secret} />;
        },
      }),
  };
}
