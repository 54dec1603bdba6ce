import { failureText } from '../hooks/failure-text';
import { i18n } from '../i18n';
import { toast } from '../ui';

export function toastSaveFailure(error: unknown): void {
  toast({ kind: 'error', title: i18n.t('common.saveFailed'), body: failureText(error) });
}
