import type { ServerContext } from '@/server/context';
import type { Transaction } from '@/server/db/transaction';
import { createNotice } from './create-notice';
import type { NoticeText } from './texts/format';

const RENTAL_TEXTS = {
  contacted: {
    ru: ['Заявка на аренду в работе', 'Диспетчер обсудит с вами машину и условия по телефону.'],
    en: ['Rental request in progress', 'Dispatch will discuss the car and terms with you by phone.'],
  },
  closed: {
    ru: ['Заявка на аренду закрыта', 'Если остались вопросы, позвоните диспетчеру.'],
    en: ['Rental request closed', 'Call the dispatcher if you have any questions.'],
  },
} satisfies Record<string, NoticeText>;

export function notifyRentalState(
  context: ServerContext,
  tx: Transaction,
  profileId: string,
  state: keyof typeof RENTAL_TEXTS,
): Promise<void> {
  return createNotice(context, tx, {
    recipient: profileId,
    kind: `rental_${state}`,
    text: RENTAL_TEXTS[state],
  });
}
