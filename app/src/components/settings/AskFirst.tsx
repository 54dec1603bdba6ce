import type { ComponentProps, ReactElement } from 'react';
import { useAttempt } from '../../hooks/useAttempt';
import { Dialog, FieldError } from '../../ui';

type AskFirstProps = Omit<ComponentProps<typeof Dialog>, 'onConfirm' | 'busy'> & {
  action(): Promise<void>;
};

/** Stays open until its action has succeeded, and shows why it has not. */
export function AskFirst({ action, onClose, children, ...dialog }: AskFirstProps): ReactElement {
  const { busy, error, run, clear } = useAttempt();
  function close(): void {
    clear();
    onClose();
  }
  return (
    <Dialog {...dialog} busy={busy} onClose={close} onConfirm={() => void run(() => action().then(close))}>
      {children}
      <FieldError error={error} />
    </Dialog>
  );
}
