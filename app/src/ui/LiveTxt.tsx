import type { ReactElement } from 'react';
import { useAnnouncement } from './screen-reader';
import { Txt, type TxtProps } from './Txt';

/** Text that a screen reader speaks as it appears or changes. */
export function LiveTxt(props: TxtProps & { children: string }): ReactElement {
  useAnnouncement(props.children);
  return <Txt aria-live="polite" {...props} />;
}
