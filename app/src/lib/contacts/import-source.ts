import type { CardContent } from '@staff-messaging/contract/vcard';
import type { FormPart } from '../device';

/** A file ready to be sent for import, which happens once for each preview and once for good. */
export interface ImportFile {
  name: string;
  sizeBytes: number;
  part: FormPart;
  /** Deletes the app's copy of it. */
  release(): void;
}

export interface AddressBookPerson extends CardContent {
  id: string;
}
