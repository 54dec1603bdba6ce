import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { ImportFile } from '../lib/contacts/import-source';

const exportFolder = (): Directory => new Directory(Paths.cache, 'contact-export');

function remove(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

function sendable(file: File, name: string): ImportFile {
  const part = { uri: file.uri, name: 'contacts', type: 'application/octet-stream' };
  return { name, sizeBytes: file.size, part, release: () => remove(file) };
}

function written(folder: Directory, name: string, text: string): File {
  const file = new File(folder, name);
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  return file;
}

/** Any type can be picked: Android's file providers disagree on the types of CSV and vCard. */
export async function pickContactFile(): Promise<ImportFile | null> {
  const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
  return asset ? sendable(new File(asset.uri), asset.name) : null;
}

export function contactFileOf(name: string, text: string): ImportFile {
  return sendable(written(Paths.cache, `address-book-${Date.now()}.vcf`, text), name);
}

/** The file stays until `forgetExport`, since Android's receiving app may read it after the sheet has closed. */
export async function handOverExport(name: string, mimeType: string, text: string): Promise<void> {
  forgetExport();
  await shareAsync(written(exportFolder(), name, text).uri, { mimeType });
}

export function forgetExport(): void {
  remove(exportFolder());
}
