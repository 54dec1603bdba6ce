import { Fragment, useEffect, useId, useRef, type ReactElement, type ReactNode } from 'react';
import { create } from 'zustand';

const useShown = create<{ dialog: ReactNode; opened: number }>(() => ({ dialog: null, opened: 0 }));

/** Takes the place of the dialog that is open, if one is. */
export function openDialog(dialog: ReactNode): void {
  useShown.setState(({ opened }) => ({ dialog, opened: opened + 1 }));
}

export function closeDialog(): void {
  openDialog(null);
}

/** Outside the pages, so that the browser's Back button can't take a half-filled form with it. */
export function DialogHost(): ReactElement {
  const { dialog, opened } = useShown();
  return <Fragment key={opened}>{dialog}</Fragment>;
}

interface ModalProps {
  title: string;
  /** On Escape. The dialog stays until it is no longer drawn. */
  onDismiss?: () => void;
  children: ReactNode;
}

export function Modal({ title, onDismiss, children }: ModalProps): ReactElement {
  const dialog = useRef<HTMLDialogElement>(null);
  const titleId = useId();
  useEffect(() => {
    const opener = document.activeElement;
    dialog.current?.showModal();
    return () => {
      if (opener instanceof HTMLElement) opener.focus();
    };
  }, []);
  return (
    <dialog
      ref={dialog}
      aria-labelledby={titleId}
      onCancel={(event) => {
        event.preventDefault();
        onDismiss?.();
      }}
      // Browsers close a dialog on a second Escape, whatever the page says.
      onClose={({ currentTarget }) => currentTarget.isConnected && currentTarget.showModal()}
    >
      <h2 id={titleId}>{title}</h2>
      {children}
    </dialog>
  );
}

/** Has the browser ask before the tab is closed or reloaded. */
export function useLeaveWarning(wanted: boolean): void {
  useEffect(() => {
    if (!wanted) return;
    const warn = (event: Event): void => event.preventDefault();
    addEventListener('beforeunload', warn);
    return () => removeEventListener('beforeunload', warn);
  }, [wanted]);
}
