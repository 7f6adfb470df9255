import type { ReactNode } from 'react';

// A browser makes room for its keyboard itself.
export { KeyboardAvoidingView, Keyboard as KeyboardEvents } from 'react-native';

export function KeyboardProvider({ children }: { children: ReactNode }) {
  return children;
}
