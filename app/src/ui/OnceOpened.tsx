import { useState, type ReactNode } from 'react';

interface OnceOpenedProps {
  open: boolean;
  children: ReactNode;
}

/** Keeps a sheet's queries and forms from slowing its screen until it is first opened. From then on it keeps its state. */
export function OnceOpened({ open, children }: OnceOpenedProps): ReactNode {
  const [opened, setOpened] = useState(open);
  if (open && !opened) setOpened(true);
  return opened ? children : null;
}
