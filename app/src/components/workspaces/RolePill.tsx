import type { Role } from '@staff-messaging/contract/roles';
import Handshake from 'lucide-react-native/icons/handshake';
import Headset from 'lucide-react-native/icons/headset';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill, type Glyph } from '../../ui';

const GLYPHS: Record<Role, Glyph> = { agent: Headset, partner: Handshake, support: LifeBuoy };

interface RolePillProps {
  role: Role;
}

export function RolePill({ role }: RolePillProps): ReactElement {
  const { t } = useTranslation();
  return <Pill label={t(`common.role.${role}`)} icon={GLYPHS[role]} tone="inkSoft" wash="well" />;
}
