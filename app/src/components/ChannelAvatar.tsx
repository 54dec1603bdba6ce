import type { ChannelKind } from '@staff-messaging/contract/channels';
import Globe from 'lucide-react-native/icons/globe';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { channelColors, radius, themedStyles } from '../theme';
import { Avatar, Icon, type Glyph } from '../ui';

export const channelGlyphs: Record<ChannelKind, Glyph> = {
  external_chat: MessageCircle,
  sms: Smartphone,
  email: Mail,
  web: Globe,
};

interface ChannelAvatarProps {
  /** Empty for an unknown contact. */
  name: string;
  channel: ChannelKind;
  size: number;
}

/** Apart from the face, since a recycled row is mostly given the same channel. */
const ChannelBadge = memo(function ChannelBadge({
  channel,
  size,
}: Omit<ChannelAvatarProps, 'name'>): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.badge, { width: size, height: size, backgroundColor: channelColors[channel] }]}>
      <Icon glyph={channelGlyphs[channel]} size={size / 2} tone="onFill" />
    </View>
  );
});

export function ChannelAvatar({ name, channel, size }: ChannelAvatarProps): ReactElement {
  return (
    <View style={{ width: size, height: size }}>
      <Avatar name={name} size={size} />
      <ChannelBadge channel={channel} size={size >= 48 ? 22 : 18} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  badge: {
    position: 'absolute',
    end: -4,
    bottom: -3,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.round,
    borderColor: palette.panel,
  },
}));
