import {
  StackActions,
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import type { Contact, ContactValues } from '@staff-messaging/contract/contacts';
import { may } from '@staff-messaging/contract/roles';
import Trash from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useContactSaving, type EditConflict } from '../../hooks/contacts/useContactSaving';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useMembership } from '../../hooks/useMembership';
import { useOffline } from '../../hooks/useOffline';
import {
  contactFormIn,
  formOf,
  seededForm,
  type ContactField,
  type ContactSeed,
} from '../../lib/contacts/contact-form';
import { Button, Dialog, FormScroll, Header, schemaResolver, Screen, toast } from '../../ui';
import { OfflineBanner } from '../OfflineBanner';
import { toastSaveFailure } from '../toast-failure';
import { ConflictNotice } from './ConflictNotice';
import { ContactFormFields } from './ContactFormFields';
import { DeleteDialog } from './DeleteDialog';

interface ContactEditorProps {
  /** As it was when the editor opened; undefined for a new contact. */
  contact: Contact | undefined;
  seed: ContactSeed;
}

export function ContactEditor({ contact, seed }: ContactEditorProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role, workspace } = useMembership();
  const user = useCurrentUser();
  const offline = useOffline();
  const resolver = useMemo(() => schemaResolver(contactFormIn(workspace.country)), [workspace.country]);
  const form = useForm({
    resolver,
    mode: 'onTouched',
    defaultValues: contact ? formOf(contact) : seededForm(seed),
  });
  const { control, formState } = form;
  const saving = useContactSaving(contact, useWatch({ control, name: 'phones' }));
  const [conflict, setConflict] = useState<EditConflict | null>(null);
  const [deleting, setDeleting] = useState(false);
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  const finished = useRef(false);

  usePreventRemove(formState.isDirty, ({ data }) =>
    finished.current ? navigation.dispatch(data.action) : setLeaving(data.action),
  );

  function finish(action: NavigationAction): void {
    finished.current = true;
    navigation.dispatch(action);
  }

  async function save(values: ContactValues): Promise<void> {
    const outcome = await saving.save(values);
    if ('conflict' in outcome) {
      form.reset(formOf(outcome.conflict.values), { keepDefaultValues: true });
      setConflict(outcome.conflict);
      toast({ kind: 'info', title: t('common.error.edit_conflict') });
    } else if ('saved' in outcome) {
      toast({ kind: 'success', title: t('contacts.edit.saved') });
      finish(contact ? StackActions.pop() : StackActions.replace('Contact', { contactId: outcome.saved.id }));
    }
  }

  function takeTheirs(field: ContactField): void {
    if (!conflict) return;
    form.setValue(field, formOf(conflict.theirs)[field], { shouldDirty: true, shouldValidate: true });
    setConflict({ ...conflict, clashing: conflict.clashing.filter((other) => other !== field) });
  }

  const saveButton = (
    <Button
      inBar
      pill
      small
      label={t('common.save')}
      busy={formState.isSubmitting}
      disabled={offline || saving.clashes.some(Boolean)}
      onPress={() => void form.handleSubmit(save)().catch(toastSaveFailure)}
    />
  );
  const title = contact ? t('contacts.edit.title') : t('contacts.edit.new');
  return (
    <Screen
      insetBottom
      tone="panel"
      header={<Header title={title} onClose={navigation.goBack} actions={saveButton} />}
    >
      <OfflineBanner hint={t('contacts.offline')} />
      {/* A new key scrolls back to the top, where the notice is. */}
      <FormScroll key={conflict?.theirs.rev}>
        {conflict && <ConflictNotice conflict={conflict} onUseTheirs={takeTheirs} />}
        <ContactFormFields control={control} clashes={saving.clashes} />
        {contact && (may(role, 'deleteAnyContact') || contact.createdBy === user.id) && (
          <Button
            variant="dangerLink"
            icon={Trash}
            label={t('contacts.delete.action')}
            disabled={offline}
            onPress={() => setDeleting(true)}
          />
        )}
      </FormScroll>
      {/* Back past the contact's own screen, which now has nothing to show. */}
      {contact && (
        <DeleteDialog
          open={deleting}
          ids={[contact.id]}
          onClose={() => setDeleting(false)}
          onDeleted={() => finish(StackActions.pop(2))}
        />
      )}
      <Dialog
        danger
        open={leaving !== null}
        icon={TriangleAlert}
        title={t('contacts.edit.discard')}
        body={t('contacts.edit.discardBody')}
        confirmLabel={t('common.discard')}
        cancelLabel={t('contacts.edit.keepEditing')}
        onConfirm={() => leaving && finish(leaving)}
        onClose={() => setLeaving(null)}
      />
    </Screen>
  );
}
