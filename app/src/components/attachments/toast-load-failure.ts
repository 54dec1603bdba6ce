import { failureText } from '../../hooks/failure-text';
import { i18n } from '../../i18n';
import { toast } from '../../ui';

export function toastLoadFailure(error: unknown): void {
  toast({ kind: 'error', title: i18n.t('common.loadFailed'), body: failureText(error) });
}
