import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space, themedStyles } from '../theme';
import { Icon, type Glyph } from './Icon';
import { Input, type InputProps } from './Input';
import { LiveTxt } from './LiveTxt';
import { Txt } from './Txt';

export interface TextFieldProps extends InputProps {
  label: string;
  /** For a repeated field under one heading; screen readers still hear the label. */
  hideLabel?: boolean;
  icon?: Glyph;
  leading?: ReactNode;
  trailing?: ReactNode;
  error?: string;
  hint?: string;
  /** Shown opposite the label, such as "34 / 2,000". */
  counter?: string;
  /** Puts what leads last, for a phone number in a right-to-left layout. */
  reversed?: boolean;
}

export function TextField(props: TextFieldProps): ReactElement {
  const { label, hideLabel, icon, leading, trailing, error, hint, counter, reversed, style, ...input } =
    props;
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  return (
    <View style={styles.field}>
      {!hideLabel && (
        <View style={styles.labels}>
          <Txt variant="label" tone="inkSoft" aria-hidden style={styles.label}>
            {label}
          </Txt>
          {counter !== undefined && (
            <Txt variant="caption" tone="inkFaint" tabular>
              {counter}
            </Txt>
          )}
        </View>
      )}
      <FieldFrame focused={focused} invalid={Boolean(error)} reversed={reversed}>
        {icon && <Icon glyph={icon} size={18} tone="inkFaint" />}
        {leading}
        <Input
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint}
          {...input}
          style={[styles.input, input.multiline && styles.multiline, style]}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
        />
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
        {!trailing && error ? <Icon glyph={CircleAlert} size={18} tone="danger" /> : null}
      </FieldFrame>
      <FieldError error={error} />
      {!error && hint ? (
        <Txt variant="preview" tone="inkFaint">
          {hint}
        </Txt>
      ) : null}
    </View>
  );
}

interface FieldFrameProps {
  focused?: boolean;
  invalid?: boolean;
  reversed?: boolean;
  children: ReactNode;
}

function FieldFrame({ focused, invalid, reversed, children }: FieldFrameProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.frame,
        focused && styles.focused,
        invalid && styles.invalid,
        reversed && styles.reversed,
      ]}
    >
      {children}
    </View>
  );
}

export function FieldError({ error }: { error?: string }): ReactElement | null {
  if (!error) return null;
  return (
    <LiveTxt variant="preview" tone="danger" role="alert">
      {error}
    </LiveTxt>
  );
}

const useStyles = themedStyles((palette) => ({
  field: { gap: 6 },
  labels: { flexDirection: 'row', gap: space.sm },
  label: { flex: 1 },
  frame: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: radius.field,
    borderColor: palette.fieldEdge,
    backgroundColor: palette.panel,
  },
  reversed: { flexDirection: 'row-reverse' },
  focused: {
    borderColor: palette.accent,
    boxShadow: `0 0 0 1px ${palette.accent}, 0 0 0 4px ${palette.accent}29`,
  },
  invalid: { borderColor: palette.danger, boxShadow: `0 0 0 1px ${palette.danger}` },
  input: { flex: 1, minHeight: 48 },
  multiline: { minHeight: 96, paddingVertical: 13, textAlignVertical: 'top' },
  trailing: { marginEnd: -10 },
}));
