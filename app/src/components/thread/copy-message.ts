import { copyText } from '../../hooks/copy-text';
import { i18n } from '../../i18n';
import { errorText } from '../../i18n/errors';
import { toast } from '../../ui';

export function copyMessage(body: string): void {
  const failed = (): void => toast({ kind: 'error', title: errorText('internal') });
  copyText(body).then((copied) => (copied ? toast({ title: i18n.t('common.copied') }) : failed()), failed);
}
