import type { Message, MessageType } from '@staff-messaging/contract/messages';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import FileText from 'lucide-react-native/icons/file-text';
import Picture from 'lucide-react-native/icons/image';
import Mic from 'lucide-react-native/icons/mic';
import Video from 'lucide-react-native/icons/video';
import type { Glyph } from '../ui';

export const tickGlyphs: Record<Message['status'], Glyph> = {
  queued: Clock,
  sent: Check,
  delivered: CheckCheck,
  read: CheckCheck,
  failed: CircleAlert,
};

export const mediaGlyphs: Partial<Record<MessageType, Glyph>> = {
  voice: Mic,
  image: Picture,
  video: Video,
  file: FileText,
};
