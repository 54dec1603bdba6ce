import { useNavigation, StackActions } from '@react-navigation/native';
import { displayPhone, readPhone } from '@staff-messaging/contract/phones';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import MaskInput from 'react-native-mask-input';
import { useContact } from '../../hooks/contacts/useContact';
import type { PhoneClash } from '../../hooks/contacts/useContactSaving';
import { useMembership } from '../../hooks/useMembership';
import { isRightToLeft, keepLeftToRight } from '../../i18n/direction';
import english from '../../i18n/en.json';
import { errorText, fieldErrorText } from '../../i18n/errors';
import type { ContactForm } from '../../lib/contacts/contact-form';
import { phoneMask, phoneParts, withCallingCode, withTyped } from '../../lib/contacts/phone-entry';
import type { ContactValues } from '@staff-messaging/contract/contacts';
import { BAR_GROWTH, radius, space, themedStyles, TOUCH } from '../../theme';
import { Avatar, Icon, IconButton, Tap, TextField, Txt } from '../../ui';
import { CountrySheet } from './CountrySheet';

export type ContactControl = Control<ContactForm, unknown, ContactValues>;

interface PhoneFieldProps {
  control: ContactControl;
  row: number;
  clash: PhoneClash | undefined;
  onRemove: () => void;
}

const isPhoneFault = (code: string): code is keyof typeof english.contacts.phoneFault =>
  code in english.contacts.phoneFault;

function OwnerLink({ ownerId, phone }: { ownerId: string; phone: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const name = useContact(ownerId).summary?.name ?? '';
  return (
    <Tap
      role="link"
      style={styles.owner}
      onPress={() => navigation.dispatch(StackActions.push('Contact', { contactId: ownerId }))}
    >
      <Avatar name={name} size={36} />
      <View style={styles.ownerLines}>
        <View style={styles.ownerName}>
          <Txt variant="control" numberOfLines={1}>
            {name}
          </Txt>
          <Txt variant="caption" tone="inkSoft">
            {keepLeftToRight(displayPhone(phone))}
          </Txt>
        </View>
        <Txt variant="preview" weight={700} tone="accent">
          {t('contacts.edit.openOwner')}
        </Txt>
      </View>
      <Icon glyph={ChevronRight} size={16} tone="accent" mirror />
    </Tap>
  );
}

export function PhoneField({ control, row, clash, onRemove }: PhoneFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { country } = useMembership().workspace;
  const { field, fieldState } = useController({ control, name: `phones.${row}.typed` });
  const [choosing, setChoosing] = useState(false);
  const parts = phoneParts(field.value, country);
  const code = keepLeftToRight(`+${parts.callingCode}`);
  const reading = readPhone(field.value, country);
  const fault = fieldState.error?.message;
  const faultText =
    fault && (isPhoneFault(fault) ? t(`contacts.phoneFault.${fault}`) : fieldErrorText(fault));
  const position = row + 1;
  return (
    <View style={styles.field}>
      <View style={styles.line}>
        <View style={styles.grow}>
          <TextField
            hideLabel
            reversed={isRightToLeft()}
            ref={field.ref}
            label={t('contacts.edit.phone', { position })}
            value={parts.number}
            inputMode="tel"
            maxFontSizeMultiplier={BAR_GROWTH}
            autoComplete="off"
            error={clash ? errorText('duplicate_phone') : faultText}
            hint={
              fieldState.isTouched && reading.ok && reading.unusual
                ? t('contacts.edit.unusualPhone')
                : undefined
            }
            style={styles.number}
            onBlur={field.onBlur}
            renderInput={(props) => (
              <MaskInput
                {...props}
                placeholder=""
                mask={(text = '') => phoneMask(text, parts, country)}
                onChangeText={(text) => field.onChange(withTyped(field.value, text, country))}
              />
            )}
            leading={
              <Tap
                aria-label={t('contacts.edit.countryOf', { code })}
                style={[styles.code, isRightToLeft() && styles.reversed]}
                onPress={() => setChoosing(true)}
              >
                <Txt variant="input" weight={600} maxFontSizeMultiplier={BAR_GROWTH}>
                  {code}
                </Txt>
                <Icon glyph={ChevronDown} size={14} />
                <View style={styles.rule} />
              </Tap>
            }
          />
        </View>
        <IconButton
          icon={CircleMinus}
          label={t('contacts.edit.removePhone', { position })}
          style={styles.remove}
          onPress={onRemove}
        />
      </View>
      {clash?.ownerId && reading.ok ? <OwnerLink ownerId={clash.ownerId} phone={reading.e164} /> : null}
      <CountrySheet
        open={choosing}
        onClose={() => setChoosing(false)}
        onChoose={(callingCode) => {
          field.onChange(withCallingCode(field.value, callingCode, country));
          setChoosing(false);
        }}
      />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  field: { gap: 6 },
  line: { flexDirection: 'row', gap: space.xs },
  grow: { flex: 1 },
  number: { writingDirection: 'ltr' },
  code: { minHeight: TOUCH, minWidth: TOUCH, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  reversed: { flexDirection: 'row-reverse' },
  rule: { width: 1, height: 22, marginHorizontal: 3, backgroundColor: palette.edge },
  remove: { marginTop: 3, marginEnd: -space.sm },
  ownerLines: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  ownerName: { flexGrow: 1, maxWidth: '100%' },
  owner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: 10,
    borderWidth: 1,
    borderRadius: radius.option,
    borderColor: palette.dangerEdge,
    backgroundColor: palette.dangerWash,
  },
}));
