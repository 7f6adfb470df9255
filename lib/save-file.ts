import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { DownloadedFile } from './api';

/** Opens the system share sheet, which offers Files, mail and messengers. */
export async function saveFile({
  bytes,
  fileName,
  contentType,
}: DownloadedFile & { fileName: string }): Promise<void> {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(bytes);
  await shareAsync(file.uri, { mimeType: contentType });
}
