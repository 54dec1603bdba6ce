import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { LanguageRow } from '../../components/language/LanguageOpeners';
import { OfflineBanner } from '../../components/OfflineBanner';
import {
  AdministratorNote,
  AppearanceGroup,
  AvailabilityGroup,
  NotifyGroup,
} from '../../components/settings/ChoiceGroups';
import { DeleteAccountButton } from '../../components/settings/DeleteAccountButton';
import { DevicesGroup } from '../../components/settings/DevicesGroup';
import { LabelsGroup } from '../../components/settings/LabelsGroup';
import { NameRow } from '../../components/settings/NameRow';
import { ProfileGroup } from '../../components/settings/ProfileGroup';
import { QuickRepliesGroup } from '../../components/settings/QuickRepliesGroup';
import { SignOutButton } from '../../components/settings/SignOutButton';
import { UnsentGroup } from '../../components/settings/UnsentGroup';
import { space } from '../../theme';
import { Header, Screen } from '../../ui';

export function PreferencesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<Header large title={t('common.tabs.settings')} />}>
      <OfflineBanner />
      <ScrollView contentContainerStyle={styles.groups} keyboardShouldPersistTaps="handled">
        <ProfileGroup />
        <UnsentGroup />
        <NameRow />
        <AvailabilityGroup />
        <AppearanceGroup />
        <LanguageRow />
        <NotifyGroup />
        <QuickRepliesGroup />
        <LabelsGroup />
        <DevicesGroup />
        <AdministratorNote />
        <SignOutButton />
        <DeleteAccountButton />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ groups: { padding: space.lg, gap: space.md } });
