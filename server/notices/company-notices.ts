import type { ServerContext } from '@/server/context';
import type { Transaction } from '@/server/db/transaction';
import { createNotice, DISPATCHERS, type NoticeDraft } from './create-notice';
import type { NoticeText } from './texts/format';

const MAX_LISTED_ORDERS = 5;

interface BookedOrder {
  id: string;
  number: number;
  profileId: string | null;
}

function describeUnavailableCompany(orders: BookedOrder[]): NoticeText {
  const listedNumbers = orders.slice(0, MAX_LISTED_ORDERS).map((order) => order.number);
  const numbers = listedNumbers.join(', ') + (orders.length > MAX_LISTED_ORDERS ? '…' : '.');
  const isSingle = orders.length === 1;
  return {
    ru: [
      'Корпоративный счёт недоступен',
      `Нужен другой способ оплаты для ${isSingle ? 'заказа' : 'заказов'} № ${numbers}`,
    ],
    en: [
      'Corporate account unavailable',
      `Another payment is needed for ${isSingle ? 'order No.' : 'orders Nos.'} ${numbers}`,
    ],
  };
}

/** Tells each passenger once, and dispatch once, that `orders` can no longer be billed to the company. */
export async function notifyCompanyUnavailable(
  context: ServerContext,
  tx: Transaction,
  orders: BookedOrder[],
) {
  if (orders.length === 0) return;
  const notifyRecipient = (recipient: NoticeDraft['recipient'], affectedOrders: BookedOrder[]) =>
    createNotice(context, tx, {
      recipient,
      kind: 'company_unavailable',
      text: describeUnavailableCompany(affectedOrders),
      orderId: affectedOrders[0]?.id,
    });

  for (const profileId of new Set(orders.flatMap((order) => order.profileId ?? []))) {
    const ownOrders = orders.filter((order) => order.profileId === profileId);
    await notifyRecipient(profileId, ownOrders);
  }
  await notifyRecipient(DISPATCHERS, orders);
}
