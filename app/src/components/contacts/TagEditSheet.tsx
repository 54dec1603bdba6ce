import { contactLimits, tagName } from '@staff-messaging/contract/contacts';
import { useMutation } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useContactWrites } from '../../hooks/contacts/useBook';
import { useKnownTags } from '../../hooks/contacts/useKnownTags';
import { hasTag, withoutTag } from '../../lib/contacts/tags';
import { Button, Dialog, Sheet, TextField } from '../../ui';
import { toastSaveFailure } from '../toast-failure';

export function TagEditSheet({ tag, onClose }: { tag: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const writes = useContactWrites();
  const others = withoutTag(
    useKnownTags().map(({ name }) => name),
    tag,
  );
  const [typed, setTyped] = useState(tag);
  const [removing, setRemoving] = useState(false);
  const name = tagName.safeParse(typed).data;
  const { mutate, isPending } = useMutation({
    mutationFn: (to: string | null) => (to === null ? writes.removeTag(tag) : writes.renameTag(tag, to)),
    onSuccess: onClose,
    onError: toastSaveFailure,
  });
  return (
    <>
      <Sheet
        open={!removing}
        onClose={onClose}
        title={t('contacts.tags.rename')}
        footer={
          <>
            <Button
              variant="dangerLink"
              icon={Trash}
              label={t('contacts.tags.removeEverywhere')}
              onPress={() => setRemoving(true)}
            />
            <Button
              label={t('common.save')}
              busy={isPending}
              disabled={!name || name === tag}
              onPress={() => name && mutate(name)}
            />
          </>
        }
      >
        <TextField
          label={t('contacts.tags.name')}
          value={typed}
          maxLength={contactLimits.tagChars}
          hint={name && !isPending && hasTag(others, name) ? t('contacts.tags.joins') : undefined}
          onChangeText={setTyped}
        />
      </Sheet>
      <Dialog
        danger
        open={removing}
        icon={Trash}
        title={t('contacts.tags.remove', { tag })}
        body={t('contacts.tags.removeBody')}
        confirmLabel={t('common.delete')}
        busy={isPending}
        onConfirm={() => mutate(null)}
        onClose={onClose}
      />
    </>
  );
}
