import type { DownloadedFile } from './api';

// Safari reads the object URL after the click returns.
const OBJECT_URL_LIFETIME_MS = 60_000;

export async function saveFile({
  bytes,
  fileName,
  contentType,
}: DownloadedFile & { fileName: string }): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type: contentType }));
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
}

/** A download leaves no copy in the app. */
export async function deleteSharedFiles(): Promise<void> {}
