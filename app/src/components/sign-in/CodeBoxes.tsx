import { CODE_DIGITS } from '@staff-messaging/contract/auth';
import { foldText } from '@staff-messaging/contract/fold';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { isRightToLeft } from '../../i18n/direction';
import { radius, space, themedStyles } from '../../theme';
import { Txt } from '../../ui';

const PLACES = Array.from({ length: CODE_DIGITS }, (_, place) => place);

/** Takes digits of any script, with whatever spaces a copied code has. A whole code pasted replaces a part typed. */
function digitsOf(typed: string, before: string): string {
  const digits = foldText(typed).replace(/\D/g, '');
  const pasted = digits.length === before.length + CODE_DIGITS && digits.startsWith(before);
  return pasted ? digits.slice(-CODE_DIGITS) : digits.slice(0, CODE_DIGITS);
}

interface CodeBoxesProps {
  value: string;
  onChange(code: string): void;
  invalid: boolean;
}

/** One real input under drawn boxes, so that paste, autofill and screen readers all see a single field. */
export function CodeBoxes({ value, onChange, invalid }: CodeBoxesProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  const next = focused ? Math.min(value.length, CODE_DIGITS - 1) : null;
  // A code reads from left to right in every language.
  const places = isRightToLeft() ? [...PLACES].reverse() : PLACES;
  return (
    <View>
      <View style={styles.boxes} aria-hidden>
        {places.map((place, index) => (
          <View
            key={place}
            style={[
              styles.box,
              index === CODE_DIGITS / 2 && styles.secondHalf,
              invalid && styles.invalid,
              place === next && styles.next,
            ]}
          >
            {place === next && !value[place] ? (
              <View style={styles.caret} />
            ) : (
              <Txt variant="title" weight={700} tabular maxFontSizeMultiplier={1.5}>
                {value[place]}
              </Txt>
            )}
          </View>
        ))}
      </View>
      <TextInput
        aria-label={t('signIn.code.label')}
        value={value}
        onChangeText={(typed) => onChange(digitsOf(typed, value))}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        selectionColor="transparent"
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  boxes: { flexDirection: 'row', gap: space.sm },
  box: {
    flex: 1,
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: palette.fieldEdge,
    backgroundColor: palette.panel,
  },
  secondHalf: { marginStart: space.sm },
  invalid: { borderColor: palette.danger },
  next: { borderWidth: 2, borderColor: palette.accent },
  caret: { width: 2, height: 26, backgroundColor: palette.accent },
  // iOS sends no touches to a view that is fully transparent, and a long press is how one pastes.
  input: { opacity: 0.02, color: 'transparent', fontSize: 16 },
}));
