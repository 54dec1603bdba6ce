import { availability } from '@staff-messaging/contract/users';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUserSession } from '../../auth/contexts';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { changeAppearance, useAppearance } from '../../theme';
import { Card, ListRow, Segments, SwitchRow } from '../../ui';
import { useSavedChoice } from '../useSavedChoice';

const schemes = ['system', 'light', 'dark'] as const;
const avatarStyles = ['faces', 'initials'] as const;

export function AvailabilityGroup(): ReactElement {
  const { t } = useTranslation();
  const { setAvailability } = useUserSession();
  const [chosen, choose] = useSavedChoice(useCurrentUser().availability, setAvailability);
  return (
    <Card title={t('preferences.availability')}>
      <Segments
        label={t('preferences.availability')}
        value={chosen}
        options={availability.options.map((value) => ({ value, label: t(`common.${value}`) }))}
        onChange={choose}
      />
    </Card>
  );
}

export function AppearanceGroup(): ReactElement {
  const { t } = useTranslation();
  const chosen = useAppearance();
  return (
    <Card title={t('preferences.appearance')}>
      <Segments
        label={t('preferences.theme.title')}
        value={chosen.scheme}
        options={schemes.map((value) => ({ value, label: t(`preferences.theme.${value}`) }))}
        onChange={(scheme) => changeAppearance({ scheme })}
      />
      <Segments
        label={t('preferences.avatars.title')}
        value={chosen.avatars}
        options={avatarStyles.map((value) => ({ value, label: t(`preferences.avatars.${value}`) }))}
        onChange={(avatars) => changeAppearance({ avatars })}
      />
    </Card>
  );
}

export function NotifyGroup(): ReactElement {
  const { t } = useTranslation();
  const { changeProfile } = useUserSession();
  const user = useCurrentUser();
  const [messages, setMessages] = useSavedChoice(user.notifyMessages, (notifyMessages) =>
    changeProfile({ notifyMessages }),
  );
  const [calls, setCalls] = useSavedChoice(user.notifyCalls, (notifyCalls) => changeProfile({ notifyCalls }));
  return (
    <Card title={t('preferences.notifications')} flush>
      <SwitchRow
        icon={MessageCircle}
        title={t('preferences.notifyMessages')}
        value={messages}
        onChange={setMessages}
      />
      <SwitchRow icon={Phone} title={t('common.tabs.calls')} value={calls} onChange={setCalls} />
    </Card>
  );
}

export function AdministratorNote(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card flush>
      <ListRow
        icon={ShieldCheck}
        title={t('common.askAdministrator')}
        subtitle={t('preferences.administration')}
      />
    </Card>
  );
}
