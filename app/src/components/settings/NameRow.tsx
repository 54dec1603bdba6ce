import { profileChange } from '@staff-messaging/contract/users';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useUserSession } from '../../auth/contexts';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { Card, FormField, ListRow, schemaResolver } from '../../ui';
import { EditorSheet } from './EditorSheet';

const resolver = schemaResolver(profileChange);

function NameEditor({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { changeProfile } = useUserSession();
  const form = useForm({ resolver, defaultValues: { displayName: useCurrentUser().displayName } });
  return (
    <EditorSheet title={t('preferences.name')} form={form} save={changeProfile} onClose={onClose}>
      <FormField
        control={form.control}
        name="displayName"
        label={t('preferences.name')}
        hideLabel
        autoComplete="name"
      />
    </EditorSheet>
  );
}

export function NameRow(): ReactElement {
  const { t } = useTranslation();
  const { displayName } = useCurrentUser();
  const [editing, setEditing] = useState(false);
  return (
    <Card flush>
      <ListRow
        icon={UserRound}
        title={t('preferences.name')}
        subtitle={displayName}
        chevron
        onPress={() => setEditing(true)}
      />
      {editing && <NameEditor onClose={() => setEditing(false)} />}
    </Card>
  );
}
