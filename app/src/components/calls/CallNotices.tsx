import { useEffect, type ReactElement } from 'react';
import { useCalls, useCallsState } from '../../hooks/calls/useCalls';
import { i18n } from '../../i18n';
import { errorText } from '../../i18n/errors';
import type { CallNotice } from '../../state/calls/call-state';
import { toast } from '../../ui';
import { MicrophoneDialog } from '../voice/MicrophoneDialog';

function toastOf(notice: CallNotice): Parameters<typeof toast>[0] | null {
  const { t } = i18n;
  switch (notice.kind) {
    case 'ended':
    case 'gone':
    case 'inCall':
      return { kind: 'info', title: t(`calls.notice.${notice.kind}`) };
    case 'noAnswer':
    case 'declined':
    case 'busy':
      return { kind: 'info', title: t(`calls.outcome.${notice.kind}`) };
    case 'lost':
      return { kind: 'error', title: t('calls.notice.ended'), body: t('calls.notice.lost') };
    case 'failed':
      return { kind: 'error', title: t('contacts.detail.callFailed'), body: errorText(notice.code) };
    case 'notSent':
      return { kind: 'error', title: t('thread.tick.failed'), body: errorText(notice.code) };
    case 'notLogged':
      return { kind: 'error', title: t('common.saveFailed'), body: errorText(notice.code) };
    case 'noDialler':
      return { kind: 'error', title: t('calls.notice.noDialler') };
    case 'microphoneFailed':
      return { kind: 'error', title: t('voice.notice.microphoneFailed') };
    case 'microphoneRefused':
      return null;
  }
}

/** Tells the person what the call engine has to say. */
export function CallNotices(): ReactElement {
  const { dismissNotice } = useCalls();
  const notice = useCallsState((state) => state.notice);
  useEffect(() => {
    const content = notice && toastOf(notice);
    if (!content) return;
    toast(content);
    dismissNotice();
  }, [notice, dismissNotice]);
  return <MicrophoneDialog open={notice?.kind === 'microphoneRefused'} onClose={dismissNotice} />;
}
