import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerNow } from '../../hooks/useServerNow';
import { timerText } from '../../i18n/format';
import type { HeldCall } from '../../state/calls/call-state';
import { LiveTxt, Txt } from '../../ui';
import type { TxtProps } from '../../ui/Txt';

interface CallStatusProps extends TxtProps {
  call: HeldCall;
  timerStyle?: TxtProps['style'];
}

/** The time since the answer, or what the call is waiting for. */
export function CallStatus({ call, timerStyle, ...text }: CallStatusProps): ReactElement {
  const { t } = useTranslation();
  const now = useServerNow(500);
  if (call.answeredAt && !call.unsteady) {
    return (
      <Txt role="timer" tabular {...text} style={timerStyle}>
        {timerText(Math.max(0, now - Date.parse(call.answeredAt)))}
      </Txt>
    );
  }
  return <LiveTxt {...text}>{call.phase === 'ringing' ? t('calls.ringing') : t('calls.connecting')}</LiveTxt>;
}
