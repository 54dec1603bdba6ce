import { useNavigation } from '@react-navigation/native';
import type { Conversation } from '@staff-messaging/contract/conversations';
import { displayPhone } from '@staff-messaging/contract/phones';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { keepLeftToRight } from '../../i18n/direction';
import { hasLargeText, BAR_GROWTH } from '../../theme';
import { Tap, Txt } from '../../ui';
import { ChannelAvatar } from '../ChannelAvatar';

export function CustomerTitle({ conversation }: { conversation: Conversation }): ReactElement {
  const { t } = useTranslation();
  const { contact, channelType, address } = conversation;
  const navigation = useNavigation();
  // On a small phone the name needs the picture's room.
  const roomy = useWindowDimensions().width >= 360 && !hasLargeText();
  return (
    <Tap
      disabled={!contact}
      style={styles.title}
      onPress={() => contact && navigation.navigate('Contact', { contactId: contact.id })}
    >
      {roomy && <ChannelAvatar name={contact?.name ?? ''} channel={channelType} size={42} />}
      <View style={styles.words}>
        <Txt variant="name" weight={700} role="heading" numberOfLines={1} maxFontSizeMultiplier={BAR_GROWTH}>
          {contact?.name ?? t('common.unknownContact')}
        </Txt>
        <Txt variant="caption" tone="inkSoft" numberOfLines={1} maxFontSizeMultiplier={BAR_GROWTH}>
          {keepLeftToRight(displayPhone(address))}
        </Txt>
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create({
  title: { minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: 12 },
  words: { flex: 1 },
});
