import { errorStatus } from '@staff-messaging/contract/errors';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { failureText } from '../../hooks/failure-text';
import { useBusy } from '../../hooks/useBusy';
import { useSend } from '../../hooks/useSend';
import { i18n } from '../../i18n';
import { errorText } from '../../i18n/errors';
import type { ThreadRow } from '../../state/thread-rows';
import { space } from '../../theme';
import { Button, Dialog, Icon, IconButton, toast, Txt, useAnnouncement } from '../../ui';

export function toastSendFailure(error: unknown): void {
  toast({ kind: 'error', title: i18n.t('thread.tick.failed'), body: failureText(error) });
}

const OWN_CODES = [
  'gave_up',
  'file_missing',
  'bridge_unreachable',
  'channel_refused',
  'channel_retired',
  'media_unprepared',
  'mail_bounced',
  'mail_too_large',
] as const;

/** The outbox, delivery and the API have codes that we can word; a bridge's own are shown as they came. */
function reasonFor(code: string): string {
  const own = OWN_CODES.find((known) => known === code);
  if (own) return i18n.t(`thread.failure.${own}`);
  return Object.hasOwn(errorStatus, code) ? errorText(code) : i18n.t('thread.failure.channel', { code });
}

interface SendFailureProps {
  row: ThreadRow;
  onChooseTemplate: () => void;
}

export function SendFailure({ row, onChooseTemplate }: SendFailureProps): ReactElement {
  const { t } = useTranslation();
  const { retry, discard } = useSend(row.conversationId);
  // A second tap on a slow connection would be refused, and call a message unsent that is on its way.
  const [retrying, tryAgain] = useBusy(useCallback(() => retry(row).catch(toastSendFailure), [retry, row]));
  const [deleting, setDeleting] = useState(false);
  useAnnouncement(t('thread.tick.failed'));
  return (
    <View style={styles.failure}>
      <View style={styles.line}>
        <Icon glyph={CircleAlert} size={14} tone="danger" />
        <Txt variant="caption" tone="danger" role="alert" style={styles.reason}>
          <Txt weight={700}>{t('thread.tick.failed')}</Txt>
          {row.errorCode ? ` · ${reasonFor(row.errorCode)}` : null}
        </Txt>
      </View>
      <View style={[styles.line, styles.actions]}>
        {row.pending && (
          <IconButton icon={Trash} label={t('thread.deleteUnsent')} onPress={() => setDeleting(true)} />
        )}
        {row.errorCode === 'reply_window_closed' && (
          <Button
            variant="secondary"
            pill
            small
            label={t('thread.template.choose')}
            onPress={onChooseTemplate}
          />
        )}
        <Button
          variant="dangerOutline"
          pill
          small
          icon={RotateCw}
          label={t('common.retry')}
          busy={retrying}
          onPress={tryAgain}
        />
      </View>
      <Dialog
        open={deleting}
        onClose={() => setDeleting(false)}
        icon={Trash}
        danger
        title={t('thread.deleteUnsent')}
        confirmLabel={t('common.delete')}
        onConfirm={() => discard(row.clientId).catch(toastSendFailure)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  failure: { alignItems: 'flex-end', gap: space.xs, marginTop: 2 },
  line: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: 6 },
  actions: { flexWrap: 'wrap' },
  reason: { flexShrink: 1 },
});
