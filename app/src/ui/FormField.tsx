import { zodResolver } from '@hookform/resolvers/zod';
import { fieldCode } from '@staff-messaging/contract/errors';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
  type Resolver,
} from 'react-hook-form';
import type { TextInput } from 'react-native';
import type { z } from 'zod';
import { fieldErrorText } from '../i18n/errors';
import { TextField, type TextFieldProps } from './TextField';

/** Checks a form with the server's own schema. Each error's message is a field code, as in a reply's `fields`. */
export function schemaResolver<Typed extends FieldValues, Parsed>(
  schema: z.ZodType<Parsed, Typed>,
): Resolver<Typed, unknown, Parsed> {
  return zodResolver(schema, { error: (issue) => fieldCode(issue as z.core.$ZodIssue) });
}

interface FormFieldProps<Typed extends FieldValues, Parsed> extends Omit<TextFieldProps, 'value'> {
  control: Control<Typed, unknown, Parsed>;
  name: FieldPath<Typed>;
  /** A sentence of this field's own for a code; the common one shows where it gives none. */
  errorFor?: (code: string) => string | undefined;
}

export function FormField<Typed extends FieldValues, Parsed>(
  props: FormFieldProps<Typed, Parsed>,
): ReactElement {
  const { control, name, error, errorFor, ref, onChangeText, onBlur, ...rest } = props;
  const { field, fieldState } = useController({ control, name });
  const input = useRef<TextInput>(null);
  useImperativeHandle(ref, () => input.current as TextInput, []);
  useImperativeHandle(field.ref, () => input.current as TextInput, []);
  const code = fieldState.error?.message;
  return (
    <TextField
      error={code === undefined ? error : (errorFor?.(code) ?? fieldErrorText(code))}
      {...rest}
      ref={input}
      value={field.value ?? ''}
      onChangeText={(text) => {
        field.onChange(text);
        onChangeText?.(text);
      }}
      onBlur={(event) => {
        field.onBlur();
        onBlur?.(event);
      }}
    />
  );
}
