import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUserSession } from '../../auth/contexts';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { statusColors } from '../../theme';
import { FilterChip } from '../../ui';
import { useSavedChoice } from '../useSavedChoice';

/** A tap switches between online and away. */
export function AvailabilityChip(): ReactElement {
  const { t } = useTranslation();
  const { setAvailability } = useUserSession();
  const [availability, choose] = useSavedChoice(useCurrentUser().availability, setAvailability);
  const online = availability === 'online';
  return (
    <FilterChip
      role="switch"
      checked={online}
      aria-label={t('common.online')}
      label={t(online ? 'common.online' : 'common.away')}
      color={online ? statusColors.open : statusColors.pending}
      onPress={() => choose(online ? 'away' : 'online')}
    />
  );
}
