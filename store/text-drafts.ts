import { createAccountStore } from './persisted-store';

const useTextDrafts = createAccountStore<Record<string, string | undefined>>('text-drafts', () => ({}));

/** Typed text that survives leaving the screen or restarting the app. Set it to undefined once it is sent. */
export function useTextDraft(key: string, savedText = '') {
  const text = useTextDrafts((drafts) => drafts[key] ?? savedText);
  const setText = (nextText: string | undefined) => void useTextDrafts.setState({ [key]: nextText });
  return [text, setText] as const;
}

export function useHasTextDraft(key: string): boolean {
  return useTextDrafts((drafts) => Boolean(drafts[key]));
}
