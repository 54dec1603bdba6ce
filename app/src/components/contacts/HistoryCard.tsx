import { useNavigation } from '@react-navigation/native';
import type { Call } from '@staff-messaging/contract/calls';
import type { Conversation } from '@staff-messaging/contract/conversations';
import { displayPhone } from '@staff-messaging/contract/phones';
import PhoneIncoming from 'lucide-react-native/icons/phone-incoming';
import PhoneMissed from 'lucide-react-native/icons/phone-missed';
import PhoneOutgoing from 'lucide-react-native/icons/phone-outgoing';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ContactHistory } from '../../hooks/contacts/useContactHistory';
import { keepLeftToRight } from '../../i18n/direction';
import { ageText, durationText } from '../../i18n/format';
import { previewText } from '../../i18n/preview';
import { Bone, Button, Card, Skeleton, Txt } from '../../ui';
import { channelGlyphs } from '../ChannelAvatar';
import { DetailRow } from './DetailRow';

const FIRST_EVENTS = 4;

function ConversationLine({ conversation }: { conversation: Conversation }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, channelType, status, lastMessage, lastMessageAt, address } = conversation;
  return (
    <DetailRow
      icon={channelGlyphs[channelType]}
      tone={status === 'closed' ? 'inkSoft' : 'good'}
      wash={status === 'closed' ? 'well' : 'goodWash'}
      title={`${t(`common.channel.${channelType}`)} · ${t(`common.status.${status}`)}`}
      subtitle={lastMessage ? previewText(lastMessage) : keepLeftToRight(displayPhone(address))}
      trailing={ageText(lastMessageAt)}
      onPress={() => navigation.navigate('Conversation', { conversationId: id })}
    />
  );
}

function CallLine({ call }: { call: Call }): ReactElement {
  const { t } = useTranslation();
  const { direction, state, durationSec, startedAt, fromE164, toE164 } = call;
  const unanswered: Partial<Record<Call['state'], string>> = {
    missed: direction === 'in' ? t('contacts.detail.callMissed') : t('calls.outcome.noAnswer'),
    declined: call.problem === 'busy' ? t('calls.outcome.busy') : t('contacts.detail.callDeclined'),
    failed: t('contacts.detail.callFailed'),
  };
  const number = keepLeftToRight(displayPhone((direction === 'in' ? fromE164 : toE164) ?? ''));
  return (
    <DetailRow
      icon={unanswered[state] ? PhoneMissed : direction === 'in' ? PhoneIncoming : PhoneOutgoing}
      {...(unanswered[state] && { tone: 'danger', wash: 'dangerWash' })}
      title={
        unanswered[state] ?? (direction === 'in' ? t('contacts.detail.callIn') : t('contacts.detail.callOut'))
      }
      subtitle={durationSec > 0 ? `${durationText(durationSec * 1000)} · ${number}` : number}
      trailing={ageText(startedAt)}
    />
  );
}

export function HistoryCard({
  history,
  children,
}: {
  history: ContactHistory;
  children?: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const [whole, setWhole] = useState(false);
  const { events, loading, incomplete, hasMore } = history;
  const seeAll = <Button variant="link" label={t('contacts.detail.seeAll')} onPress={() => setWhole(true)} />;
  return (
    <Card
      title={t('contacts.detail.history')}
      action={!whole && events.length > FIRST_EVENTS ? seeAll : null}
    >
      {events
        .slice(0, whole ? undefined : FIRST_EVENTS)
        .map((event) =>
          'call' in event ? (
            <CallLine key={event.id} call={event.call} />
          ) : (
            <ConversationLine key={event.id} conversation={event.conversation} />
          ),
        )}
      {loading && (
        <Skeleton>
          <Bone width="100%" height={36} />
        </Skeleton>
      )}
      {!loading && (incomplete || events.length === 0) && (
        <Txt variant="hint" tone="inkSoft">
          {incomplete ? t('common.loadFailed') : t('contacts.detail.noHistory')}
        </Txt>
      )}
      {incomplete && <Button variant="link" label={t('common.tryAgain')} onPress={history.reload} />}
      {whole && hasMore && (
        <Button variant="link" label={t('contacts.detail.showOlder')} onPress={history.loadMore} />
      )}
      {children}
    </Card>
  );
}
