import { useNavigation } from '@react-navigation/native';
import { mergeContacts, type MergeChoices } from '@staff-messaging/contract/contact-merge';
import { contactLimits, type Contact } from '@staff-messaging/contract/contacts';
import { displayPhone } from '@staff-messaging/contract/phones';
import { useMutation } from '@tanstack/react-query';
import Merge from 'lucide-react-native/icons/merge';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useContactWrites } from '../../hooks/contacts/useBook';
import { useOffline } from '../../hooks/useOffline';
import { keepLeftToRight } from '../../i18n/direction';
import { Banner, Button, FieldError, FormScroll, OptionRow, TextField, toast, Txt } from '../../ui';
import { BottomBar } from '../contact-import/BottomBar';
import { toastSaveFailure } from '../toast-failure';
import { FieldGroup, notesCounter } from './ContactFormFields';
import { TagChips } from './TagChips';

const phoneText = (phone: string): string => keepLeftToRight(displayPhone(phone));

/** The contact that the two would become, with a choice wherever there is room for only one of theirs. */
export function MergePreview({ survivor, source }: { survivor: Contact; source: Contact }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const writes = useContactWrites();
  const offline = useOffline();
  const [chosen, setChosen] = useState<MergeChoices>({});
  const everything = mergeContacts(survivor, source);
  const { values, overflow } = mergeContacts(survivor, source, chosen);
  const merge = useMutation({
    mutationFn: () =>
      writes.merge(survivor.id, {
        sourceId: source.id,
        rev: survivor.rev,
        sourceRev: source.rev,
        fields: chosen,
      }),
    onError: toastSaveFailure,
    onSuccess() {
      toast({ kind: 'success', title: t('contacts.merge.done') });
      if (navigation.isFocused()) navigation.goBack();
    },
  });

  function oneOf(field: 'name' | 'email' | 'company'): ReactElement | null {
    const options = [...new Set([survivor[field], source[field]])].filter((value) => value !== null);
    if (options.length === 0) return null;
    return (
      <FieldGroup label={t(`contacts.field.${field}`)}>
        {options.length === 1 ? (
          <Txt variant="input">{options[0]}</Txt>
        ) : (
          options.map((option) => (
            <OptionRow
              key={option}
              title={option}
              selected={values[field] === option}
              onPress={() => setChosen({ ...chosen, [field]: option })}
            />
          ))
        )}
      </FieldGroup>
    );
  }

  function allOf(field: 'phones' | 'tags', whole: ReactElement): ReactElement | null {
    const kept = values[field];
    if (everything.values[field].length === 0) return null;
    const toggle = (item: string): void =>
      setChosen({
        ...chosen,
        [field]: kept.includes(item) ? kept.filter((other) => other !== item) : [...kept, item],
      });
    return (
      <FieldGroup label={t(`contacts.field.${field}`)}>
        {overflow.includes(field) && (
          <FieldError error={t('contacts.merge.overflow', { most: contactLimits[field] })} />
        )}
        {everything.overflow.includes(field)
          ? everything.values[field].map((item) => (
              <OptionRow
                multiple
                key={item}
                title={field === 'phones' ? phoneText(item) : item}
                selected={kept.includes(item)}
                onPress={() => toggle(item)}
              />
            ))
          : whole}
      </FieldGroup>
    );
  }

  return (
    <>
      <FormScroll>
        <Banner
          inset
          kind="info"
          icon={Merge}
          title={`${survivor.name} + ${source.name}`}
          body={t('contacts.merge.body')}
        />
        {oneOf('name')}
        {allOf('phones', <Txt variant="input">{values.phones.map(phoneText).join('\n')}</Txt>)}
        {oneOf('email')}
        {oneOf('company')}
        {allOf('tags', <TagChips tags={values.tags} />)}
        <TextField
          multiline
          style={styles.notes}
          label={t('contacts.field.notes')}
          value={values.notes}
          counter={notesCounter(values.notes)}
          error={
            overflow.includes('notes')
              ? t('contacts.edit.tooLong', { count: contactLimits.notesChars })
              : undefined
          }
          onChangeText={(notes) => setChosen({ ...chosen, notes })}
        />
      </FormScroll>
      <BottomBar>
        {overflow.length > 0 && <FieldError error={t('common.error.merge_overflow')} />}
        <Button
          label={t('contacts.merge.title')}
          busy={merge.isPending}
          disabled={offline || overflow.length > 0}
          onPress={() => merge.mutate()}
        />
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({ notes: { minHeight: 160 } });
