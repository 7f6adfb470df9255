import { z } from 'zod';
import type { QueuePage, QueueQuery } from '@/domain/contracts/dispatch';
import type { QueueItem } from '@/domain/contracts/dispatch-order';
import { sortByUrgency } from '@/domain/dispatch-alerts';
import { ORDER_STATES, type OrderState } from '@/domain/enums';
import { isOrderOpen } from '@/domain/order-state';
import { parseSearchTerms } from '@/domain/search-terms';
import type { ServerContext } from '@/server/context';
import { createPage, parseCursor } from '@/server/db/pagination';
import { loadOrdersByIds } from '@/server/orders/load-orders';
import { searchFinishedOrderIds, searchOpenOrderIds } from './search-orders';
import { estimateBusyMinutes, toQueueItem } from './triage';

/** Open orders page by offset, because urgency changes with time. Finished orders page by number. */
const sortKeySchema = z.tuple([z.enum(['offset', 'number']), z.coerce.number().pipe(z.int32().min(0))]);

const FILTERS: Record<NonNullable<QueueQuery['filter']>, (item: QueueItem) => boolean> = {
  unassigned: (item) => item.trips.some((trip) => trip.state === 'searching'),
  custom: (item) => item.customReasons.length > 0,
};

function countOpenOrders(items: QueueItem[]): QueuePage['counts'] {
  const countInState = (state: OrderState) => items.filter((item) => item.state === state).length;
  return {
    open: items.length,
    needs_dispatch: countInState('needs_dispatch'),
    confirmed: countInState('confirmed'),
    in_progress: countInState('in_progress'),
    unassigned: items.filter(FILTERS.unassigned).length,
    custom: items.filter(FILTERS.custom).length,
  };
}

function getQueriedStates({ state }: QueueQuery): readonly OrderState[] {
  if (state === 'all') return ORDER_STATES;
  return state === 'open' ? ORDER_STATES.filter(isOrderOpen) : [state];
}

export async function listQueue(context: ServerContext, query: QueueQuery): Promise<QueuePage> {
  const [cursorKind, cursorValue] = parseCursor(query.cursor, sortKeySchema) ?? ['offset', 0];
  const terms = parseSearchTerms(query.q ?? '');
  const states = getQueriedStates(query);
  const { filter, limit } = query;

  const [openOrders, matchedIds] = await Promise.all([
    context.openOrders.getAll(),
    terms && searchOpenOrderIds(context, terms),
  ]);
  const busyMinutes = estimateBusyMinutes(context, openOrders);
  const openItems = openOrders.map((order) => toQueueItem(context, order, busyMinutes));
  const matchingItems = openItems.filter(
    (item) =>
      states.includes(item.state) &&
      (!filter || FILTERS[filter](item)) &&
      (!matchedIds || matchedIds.has(item.id)),
  );
  const items =
    cursorKind === 'offset'
      ? sortByUrgency(matchingItems, context.now()).slice(cursorValue, cursorValue + limit + 1)
      : [];

  const finishedStates = filter ? [] : states.filter((state) => !isOrderOpen(state));
  if (finishedStates.length > 0 && items.length <= limit) {
    const beforeNumber = cursorKind === 'number' ? cursorValue : null;
    const orderIds = await searchFinishedOrderIds(context, {
      states: finishedStates,
      terms,
      beforeNumber,
      limit: limit + 1 - items.length,
    });
    const finishedOrders = await loadOrdersByIds(context, orderIds);
    items.push(...finishedOrders.map((order) => toQueueItem(context, order, busyMinutes)));
  }

  const page = createPage(items, limit, (item) =>
    isOrderOpen(item.state) ? ['offset', cursorValue + limit] : ['number', item.number],
  );
  return { ...page, counts: countOpenOrders(openItems) };
}
