import { useId, type HTMLInputTypeAttribute, type ReactElement, type ReactNode } from 'react';
import { useController, useFormContext, type FieldError } from 'react-hook-form';
import { sentenceFor } from '../i18n';

interface FieldProps {
  name: string;
  label: string;
  hint?: string;
  /** A sentence of this field's own for a code; the common one shows where it has none. */
  faults?: Record<string, string>;
}

interface Wiring {
  id: string;
  'aria-invalid': boolean;
  'aria-describedby': string;
}

/** A list has an error for each faulty item. */
function codeOf(error: FieldError | (FieldError | undefined)[]): string {
  return (Array.isArray(error) ? error.find(Boolean) : error)?.message ?? 'invalid';
}

function useField({ name, hint, faults }: FieldProps): { wiring: Wiring; notes: ReactNode } {
  const id = useId();
  const { getFieldState, formState } = useFormContext();
  const { error } = getFieldState(name, formState);
  const code = error && codeOf(error);
  const fault =
    code && (faults?.[code] ?? sentenceFor('fieldError', code) ?? sentenceFor('fieldError', 'invalid'));
  return {
    wiring: { id, 'aria-invalid': Boolean(fault), 'aria-describedby': `${id}-notes` },
    notes: (
      <div id={`${id}-notes`} className="notes">
        {fault && (
          <p role="alert" className="fault">
            {fault}
          </p>
        )}
        {hint && <p className="hint">{hint}</p>}
      </div>
    ),
  };
}

function Labelled({
  control,
  ...props
}: FieldProps & { control: (wiring: Wiring) => ReactNode }): ReactElement {
  const { wiring, notes } = useField(props);
  return (
    <div className="field">
      <label htmlFor={wiring.id}>{props.label}</label>
      {control(wiring)}
      {notes}
    </div>
  );
}

interface EntryProps extends FieldProps {
  /** What the form gets from what was typed. */
  read?: (typed: string) => unknown;
}

export const blankIsAbsent = (typed: string): string | undefined => typed || undefined;
export const blankIsNull = (typed: string): string | null => typed || null;

interface TextEntryProps extends EntryProps {
  type?: HTMLInputTypeAttribute;
  autoComplete?: string;
  /** Makes it a box of this many lines. */
  rows?: number;
}

export function TextEntry({
  read,
  type,
  autoComplete = 'off',
  rows,
  ...props
}: TextEntryProps): ReactElement {
  const { register } = useFormContext();
  const shared = { ...register(props.name, { setValueAs: read }), dir: 'auto' };
  return (
    <Labelled
      {...props}
      control={(wiring) =>
        rows ? (
          <textarea {...shared} {...wiring} rows={rows} />
        ) : (
          <input {...shared} {...wiring} type={type} autoComplete={autoComplete} spellCheck={false} />
        )
      }
    />
  );
}

/** A value, and what it is called. */
export type Choice = readonly [value: string, label: string];

export function Options({ choices }: { choices: readonly Choice[] }): ReactNode {
  return choices.map(([value, label]) => (
    <option key={value} value={value}>
      {label}
    </option>
  ));
}

export function Menu({ choices, read, ...props }: EntryProps & { choices: readonly Choice[] }): ReactElement {
  // Controlled, since the choices may arrive after the value.
  const { field } = useController({ name: props.name });
  return (
    <Labelled
      {...props}
      control={(wiring) => (
        <select
          {...field}
          {...wiring}
          value={field.value ?? ''}
          onChange={({ target: { value } }) => field.onChange(read ? read(value) : value)}
        >
          <Options choices={choices} />
        </select>
      )}
    />
  );
}

export function Tick(props: FieldProps): ReactElement {
  const { register } = useFormContext();
  const { wiring, notes } = useField(props);
  return (
    <div className="field">
      <label className="tick">
        <input type="checkbox" {...register(props.name)} {...wiring} />
        {props.label}
      </label>
      {notes}
    </div>
  );
}

export function Ticks({ choices, ...props }: FieldProps & { choices: readonly Choice[] }): ReactElement {
  const { field } = useController<Record<string, string[]>>({ name: props.name });
  const { wiring, notes } = useField(props);
  return (
    <fieldset className="field" aria-describedby={wiring['aria-describedby']}>
      <legend>{props.label}</legend>
      {choices.map(([value, label]) => (
        <label key={value} className="tick">
          <input
            type="checkbox"
            checked={field.value.includes(value)}
            onChange={({ target }) =>
              field.onChange(
                target.checked ? [...field.value, value] : field.value.filter((id) => id !== value),
              )
            }
          />
          {label}
        </label>
      ))}
      {notes}
    </fieldset>
  );
}
