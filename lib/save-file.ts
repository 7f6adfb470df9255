import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { DownloadedFile } from './api';

const getSharedDirectory = () => new Directory(Paths.cache, 'shared-files');

/** Opens the system share sheet, which offers Files, mail and messengers. */
export async function saveFile({
  bytes,
  fileName,
  contentType,
}: DownloadedFile & { fileName: string }): Promise<void> {
  const file = new File(getSharedDirectory(), fileName);
  file.create({ intermediates: true, overwrite: true });
  file.write(bytes);
  await shareAsync(file.uri, { mimeType: contentType });
}

/** The receiving app may read a file after the share sheet has closed, so the copies stay until sign-out. */
export async function deleteSharedFiles(): Promise<void> {
  const directory = getSharedDirectory();
  if (directory.exists) directory.delete();
}
