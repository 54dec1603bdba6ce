import { useNavigation } from '@react-navigation/native';
import { displayPhone } from '@staff-messaging/contract/phones';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useConversationStart } from '../../hooks/contacts/useConversationStart';
import { failureText } from '../../hooks/failure-text';
import { useOffline } from '../../hooks/useOffline';
import { keepLeftToRight } from '../../i18n/direction';
import { errorText } from '../../i18n/errors';
import type { MessageRoute } from '../../lib/contacts/message-routes';
import { Card, FieldError, ListRow, Sheet, Txt } from '../../ui';
import { channelGlyphs } from '../ChannelAvatar';

interface NewConversationSheetProps {
  open: boolean;
  contactId: string;
  routes: readonly MessageRoute[];
  onClose: () => void;
}

export function NewConversationSheet({
  open,
  contactId,
  routes,
  onClose,
}: NewConversationSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const offline = useOffline();
  const { mutate, isPending, error } = useConversationStart(contactId);

  function start(route: MessageRoute): void {
    mutate(route, {
      onSuccess({ id }) {
        onClose();
        navigation.navigate('Conversation', { conversationId: id });
      },
    });
  }

  return (
    <Sheet open={open} onClose={onClose} title={t('contacts.detail.newConversation')}>
      {routes.length === 0 && open && <Txt tone="inkSoft">{t('contacts.detail.noRoute')}</Txt>}
      {routes.map((route) => (
        <Card flush key={route.channel.id + route.address}>
          <ListRow
            chevron
            icon={channelGlyphs[route.channel.type]}
            title={route.channel.displayName}
            subtitle={keepLeftToRight(displayPhone(route.address))}
            disabled={offline || isPending}
            onPress={() => start(route)}
          />
        </Card>
      ))}
      <FieldError error={offline ? errorText('offline') : error ? failureText(error) : undefined} />
    </Sheet>
  );
}
