import { CircleCheck } from 'lucide-react';
import type { ReactElement } from 'react';
import { create } from 'zustand';

const SHOWN_MS = 2600;
const useNotice = create<{ text: string }>(() => ({ text: '' }));
let hiding: ReturnType<typeof setTimeout> | undefined;

export function flashConfirmation(text: string): void {
  useNotice.setState({ text });
  clearTimeout(hiding);
  hiding = setTimeout(() => useNotice.setState({ text: '' }), SHOWN_MS);
}

export function Notice(): ReactElement {
  const { text } = useNotice();
  return (
    <div role="status">
      {text && (
        <p className="notice">
          <CircleCheck aria-hidden />
          {text}
        </p>
      )}
    </div>
  );
}
