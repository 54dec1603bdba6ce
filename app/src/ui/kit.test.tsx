import { act, fireEvent, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import Trash from 'lucide-react-native/icons/trash';
import { createContext, use, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button, Dialog, FormField, schemaResolver, Sheet, SwitchRow, toast, ToastHost, Txt } from '.';

test('a form shows each error beside its field, keeps what was typed, and submits parsed values', async () => {
  const saved = jest.fn();
  function Form() {
    const resolver = schemaResolver(z.object({ name: z.string().trim().min(1).max(5) }));
    const { control, handleSubmit } = useForm({ resolver, defaultValues: { name: '' } });
    return (
      <>
        <FormField control={control} name="name" label="Name" />
        <Button label="Save" onPress={() => handleSubmit((values) => saved(values))()} />
      </>
    );
  }
  render(<Form />);
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));
  expect(await screen.findByRole('alert')).toHaveTextContent('Fill this in.');

  fireEvent.changeText(screen.getByLabelText('Name'), 'Maximiliana');
  await screen.findByText('This is too long.');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Maximiliana');

  fireEvent.changeText(screen.getByLabelText('Name'), ' Max ');
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));
  await waitFor(() => expect(saved.mock.calls).toEqual([[{ name: 'Max' }]]));
});

test('a sheet’s content sees the contexts of its screen, and is gone once closed', async () => {
  const Workspace = createContext('none');
  const Name = () => <Txt>{use(Workspace)}</Txt>;
  const sheet = (open: boolean) => (
    <Workspace value="Harbour">
      <Sheet open={open} onClose={() => {}} title="Choose">
        <Name />
      </Sheet>
    </Workspace>
  );
  render(sheet(false));
  expect(screen.queryByText('Harbour')).toBeNull();
  screen.rerender(sheet(true));
  expect(screen.getByText('Harbour')).toBeOnTheScreen();
  screen.rerender(sheet(false));
  await waitFor(() => expect(screen.queryByText('Harbour')).toBeNull(), { timeout: 10_000 });
});

test('a row puts no text outside a Text, which a phone cannot draw', () => {
  render(<SwitchRow title="Calls" value onChange={() => {}} />);
  expect(screen.getByRole('switch')).toHaveTextContent('Calls', { normalizer: (text) => text });
});

test('a busy dialog cannot be confirmed twice', async () => {
  const confirmed = jest.fn();
  const dialog = (busy: boolean) => (
    <Dialog
      open
      busy={busy}
      icon={Trash}
      title="Sure?"
      confirmLabel="Delete"
      onConfirm={confirmed}
      onClose={() => {}}
    />
  );
  render(dialog(false));
  await userEvent.press(screen.getByRole('button', { name: 'Delete' }));
  screen.rerender(dialog(true));
  await userEvent.press(screen.getByRole('button', { name: 'Delete', busy: true }));
  expect(confirmed).toHaveBeenCalledTimes(1);
});

test('a switch row is one switch to a screen reader', async () => {
  function Row() {
    const [on, setOn] = useState(false);
    return <SwitchRow title="Calls" value={on} onChange={setOn} />;
  }
  render(<Row />);
  await userEvent.press(screen.getByRole('switch', { name: 'Calls', checked: false }));
  expect(screen.getByRole('switch')).toBeChecked();
});

test('a toast’s action runs once and takes the toast away', async () => {
  const undo = jest.fn();
  jest.useFakeTimers();
  render(<ToastHost />);
  toast({ title: 'Deleted', action: { label: 'Undo', onPress: undo } });
  await act(() => jest.advanceTimersByTimeAsync(1000));
  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(undo).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Deleted')).toBeNull();
  jest.useRealTimers();
});
