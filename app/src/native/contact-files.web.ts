import { getDocumentAsync } from 'expo-document-picker';
import type { ImportFile } from '../lib/contacts/import-source';

let exportUrl = '';

export async function pickContactFile(): Promise<ImportFile | null> {
  const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
  if (!asset?.file) return null;
  const release = (): void => URL.revokeObjectURL(asset.uri);
  return { name: asset.name, sizeBytes: asset.file.size, part: asset.file, release };
}

export function contactFileOf(name: string, text: string): ImportFile {
  const part = new Blob([text]);
  return { name, sizeBytes: part.size, part, release: () => undefined };
}

export async function handOverExport(name: string, mimeType: string, text: string): Promise<void> {
  forgetExport();
  exportUrl = URL.createObjectURL(new Blob([text], { type: mimeType }));
  Object.assign(document.createElement('a'), { href: exportUrl, download: name }).click();
}

export function forgetExport(): void {
  URL.revokeObjectURL(exportUrl);
}
