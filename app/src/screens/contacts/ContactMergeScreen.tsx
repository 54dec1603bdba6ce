import { useIsMutating } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ContactPending } from '../../components/contacts/ContactPending';
import { MergePreview } from '../../components/contacts/MergePreview';
import { OfflineBanner } from '../../components/OfflineBanner';
import { useContact } from '../../hooks/contacts/useContact';
import type { RootScreenProps } from '../../navigation/routes';
import { Header, Screen } from '../../ui';

export function ContactMergeScreen({ route, navigation }: RootScreenProps<'ContactMerge'>): ReactElement {
  const { t } = useTranslation();
  const survivor = useContact(route.params.survivorId);
  const source = useContact(route.params.sourceId);
  const pending = survivor.whole ? source : survivor;
  // The source goes a moment before the merge reports success, and that is no cause for alarm.
  const merging = useIsMutating() > 0;
  return (
    <Screen tone="panel" header={<Header title={t('contacts.merge.title')} onClose={navigation.goBack} />}>
      <OfflineBanner hint={t('contacts.offline')} />
      {survivor.whole && source.whole ? (
        // Choices made before a colleague's edit could drop what they added, so the preview starts again.
        <MergePreview
          key={`${survivor.whole.rev}/${source.whole.rev}`}
          survivor={survivor.whole}
          source={source.whole}
        />
      ) : (
        <ContactPending view={{ ...pending, gone: pending.gone && !merging }} />
      )}
    </Screen>
  );
}
