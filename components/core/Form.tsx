import { createContext, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { SubmitCountContext } from './ScrollArea';

export const EnterKeyContext = createContext<(() => void) | undefined>(undefined);

interface FormProps {
  /** Each increment scrolls the first error into view. */
  submitCount: number;
  onSubmit: () => void;
  children: ReactNode;
}

/** On the web, Enter in a field submits. A phone's return key only closes the keyboard. */
export function Form({ submitCount, onSubmit, children }: FormProps) {
  return (
    <SubmitCountContext value={submitCount}>
      <EnterKeyContext value={Platform.OS === 'web' ? onSubmit : undefined}>{children}</EnterKeyContext>
    </SubmitCountContext>
  );
}
