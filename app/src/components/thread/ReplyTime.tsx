import type { Conversation } from '@staff-messaging/contract/conversations';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useReplyTimeLeft } from '../../hooks/useReplyTimeLeft';
import { durationText } from '../../i18n/format';
import { Pill } from '../../ui';

const MINUTE = 60_000;

export function ReplyTime({ conversation }: { conversation: Conversation }): ReactElement | null {
  const { t } = useTranslation();
  const left = useReplyTimeLeft(conversation);
  if (left === Infinity) return null;
  if (left === 0)
    return <Pill icon={Clock} tone="danger" wash="dangerWash" label={t('thread.window.closed')} />;
  const time = durationText(left < MINUTE ? left : left - (left % MINUTE));
  const tone = left < 60 * MINUTE ? 'caution' : 'good';
  return <Pill icon={Clock} tone={tone} wash={`${tone}Wash`} label={t('thread.window.left', { time })} />;
}
