import { useIsFocused } from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineBanner } from '../../components/OfflineBanner';
import { ThreadBody } from '../../components/thread/ThreadBody';
import { ThreadHeader } from '../../components/thread/ThreadHeader';
import { ThreadSkeleton } from '../../components/thread/ThreadMessages';
import { failureText } from '../../hooks/failure-text';
import { useConversation } from '../../hooks/useConversation';
import { useMarkRead } from '../../hooks/useMarkRead';
import { previewText } from '../../i18n/preview';
import type { RootScreenProps } from '../../navigation/routes';
import { Empty, Header, LoadError, Screen, useAnnouncement } from '../../ui';

export function ThreadScreen({ navigation, route }: RootScreenProps<'Conversation'>): ReactElement {
  const { t } = useTranslation();
  const { conversationId, seq } = route.params;
  const { conversation, gone, error, reload } = useConversation(conversationId);
  const focused = useIsFocused();
  useMarkRead(conversation, focused);
  const arrived = focused && conversation?.unreadCount ? conversation.lastMessage : null;
  useAnnouncement(arrived?.direction === 'in' ? previewText(arrived) : undefined);
  const back = (): void => navigation.goBack();

  if (!conversation) {
    return (
      <Screen insetBottom header={<Header title={<></>} onBack={back} />}>
        {gone && <Empty icon={EyeOff} title={t('thread.gone')} hint={t('thread.goneHint')} />}
        {error ? <LoadError reason={failureText(error)} onRetry={reload} /> : !gone && <ThreadSkeleton />}
      </Screen>
    );
  }
  return (
    // Keyed, since a notification can point this very screen at another conversation.
    <Screen
      key={conversationId}
      insetBottom
      header={<ThreadHeader conversation={conversation} onBack={back} />}
    >
      <OfflineBanner hint={t('thread.offlineHint')} />
      <ThreadBody conversation={conversation} foundSeq={seq} />
    </Screen>
  );
}
