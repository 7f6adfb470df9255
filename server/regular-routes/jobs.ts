import type { Job } from '@/server/jobs/job';
import { getMoscowDate } from '@/domain/moscow-time';
import { listMissingRideDates, orderMissingRides } from './ride-orders';
import { runWithLockedRoute } from './route-record';

export const regularRidesJob: Job = {
  name: 'order-regular-rides',
  cron: '*/15 * * * *',
  // The next scheduled run is the retry.
  maxAttempts: 1,
  async run(context) {
    const now = context.now();
    const routes = await context.db
      .selectFrom('routeRequests')
      .selectAll()
      .where('state', '=', 'active')
      .orderBy('number')
      .execute();
    const rides = await context.db
      .selectFrom('routeRides')
      .selectAll()
      .where('date', '>=', getMoscowDate(now))
      .execute();

    for (const route of routes) {
      const routeRides = rides.filter((ride) => ride.routeRequestId === route.id);
      if (listMissingRideDates(route, routeRides, now).length === 0) continue;
      // One route's failure must not hold back the others.
      await runWithLockedRoute(context, route.id, null, orderMissingRides).catch((error) =>
        context.logger.error({ err: error, routeRequestId: route.id }, 'Ordering regular rides failed'),
      );
    }
  },
};
