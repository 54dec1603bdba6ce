import { contactLimits, distinctTags } from '@staff-messaging/contract/contacts';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useController, useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PhoneClash } from '../../hooks/contacts/useContactSaving';
import { numberText } from '../../i18n/format';
import { withoutTag } from '../../lib/contacts/tags';
import { Button, Chip, FieldError, FilterChip, FormField, Txt } from '../../ui';
import { PhoneField, type ContactControl } from './PhoneField';
import { Wrapping } from './TagChips';
import { TagSheet } from './TagSheet';

interface ContactFormFieldsProps {
  control: ContactControl;
  /** One for each phone row. */
  clashes: readonly (PhoneClash | undefined)[];
}

export function FieldGroup({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.group}>
      <Txt variant="label" tone="inkSoft">
        {label}
      </Txt>
      {children}
    </View>
  );
}

export function notesCounter(notes: string): string {
  return `${numberText([...notes].length)} / ${numberText(contactLimits.notesChars)}`;
}

function TagsField({ control }: { control: ContactControl }): ReactElement {
  const { t } = useTranslation();
  const { value: tags, onChange } = useController({ control, name: 'tags' }).field;
  const [adding, setAdding] = useState(false);
  return (
    <FieldGroup label={t('contacts.field.tags')}>
      <Wrapping>
        {tags.map((tag) => (
          <Chip
            key={tag}
            label={tag}
            removeLabel={t('contacts.tags.remove', { tag })}
            onRemove={() => onChange(withoutTag(tags, tag))}
          />
        ))}
        {tags.length < contactLimits.tags && (
          <FilterChip icon={Plus} label={t('contacts.tags.add')} onPress={() => setAdding(true)} />
        )}
      </Wrapping>
      {tags.length > contactLimits.tags && (
        <FieldError error={t('contacts.tags.tooMany', { most: contactLimits.tags })} />
      )}
      <TagSheet
        open={adding}
        taken={tags}
        onChoose={(tag) => onChange(distinctTags([...tags, tag]))}
        onClose={() => setAdding(false)}
      />
    </FieldGroup>
  );
}

export function ContactFormFields({ control, clashes }: ContactFormFieldsProps): ReactElement {
  const { t } = useTranslation();
  const phones = useFieldArray({ control, name: 'phones' });
  const notes = useWatch({ control, name: 'notes' });
  const atMost = (most: number) => (code: string) =>
    code === 'too_long' ? t('contacts.edit.tooLong', { count: most }) : undefined;
  return (
    <>
      <FormField
        control={control}
        name="name"
        label={t('contacts.field.name')}
        autoCapitalize="words"
        autoCorrect={false}
        errorFor={atMost(contactLimits.nameChars)}
      />
      <FieldGroup label={t('contacts.field.phones')}>
        {phones.fields.map(({ id }, row) => (
          <PhoneField
            key={id}
            control={control}
            row={row}
            clash={clashes[row]}
            onRemove={() => phones.remove(row)}
          />
        ))}
        {phones.fields.length < contactLimits.phones && (
          <Button
            variant="link"
            icon={Plus}
            label={t('contacts.edit.addPhone')}
            style={styles.addPhone}
            onPress={() => phones.append({ typed: '' })}
          />
        )}
      </FieldGroup>
      <FormField
        control={control}
        name="email"
        label={t('contacts.field.email')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        errorFor={() => t('signIn.emailInvalid')}
      />
      <FormField
        control={control}
        name="company"
        label={t('contacts.field.company')}
        autoCapitalize="words"
        errorFor={atMost(contactLimits.companyChars)}
      />
      <TagsField control={control} />
      <FormField
        multiline
        control={control}
        name="notes"
        label={t('contacts.field.notes')}
        counter={notesCounter(notes)}
        errorFor={atMost(contactLimits.notesChars)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6 },
  addPhone: { alignSelf: 'flex-start', marginBottom: -10 },
});
