import { useCallback, useState } from 'react';
import { createOrderDraft, type OrderDraft } from '@/lib/order-draft';

const EMPTY_DRAFT = createOrderDraft();

/** Keeps an unfinished draft for each caller, so that a dropped call resumes where it stopped. */
export function useCallerDraft(phone = '') {
  const [drafts, setDrafts] = useState<Record<string, OrderDraft>>({});

  const updateDraft = useCallback(
    (changes: Partial<OrderDraft>) => {
      setDrafts((previousDrafts) => ({
        ...previousDrafts,
        [phone]: { ...(previousDrafts[phone] ?? EMPTY_DRAFT), ...changes },
      }));
    },
    [phone],
  );

  return { draft: drafts[phone] ?? EMPTY_DRAFT, updateDraft };
}
