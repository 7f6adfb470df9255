import { setStringAsync } from 'expo-clipboard';

function isDismissal(error: unknown): boolean {
  return error instanceof DOMException && error.name === 'AbortError';
}

/** Opens the share sheet, or copies `text` in a browser that has none. */
export async function shareText(text: string): Promise<'shared' | 'copied'> {
  const wasSheetShown = await navigator.share?.({ text }).then(() => true, isDismissal);
  if (wasSheetShown) return 'shared';
  if (!(await setStringAsync(text))) throw new Error('The browser denied clipboard access');
  return 'copied';
}
