let sharedUrl = '';

export function pickedSize({ file }: { file?: File }): number {
  return file?.size ?? 0;
}

export function releasePicked(uri: string): void {
  URL.revokeObjectURL(uri);
}

/** Always a download of typeless bytes: a page or an SVG opened from here would run with the app's rights. */
export async function shareAttachment(uri: string, fileName: string): Promise<void> {
  const bytes = await (await fetch(uri)).blob();
  forgetShared();
  sharedUrl = URL.createObjectURL(new Blob([bytes], { type: 'application/octet-stream' }));
  Object.assign(document.createElement('a'), { href: sharedUrl, download: fileName }).click();
}

export function forgetShared(): void {
  URL.revokeObjectURL(sharedUrl);
}
