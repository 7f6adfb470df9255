import { ACCOUNT_ROUTES } from './account-routes';
import { DISPATCH_ROUTES } from './dispatch-routes';
import { RIDE_ROUTES } from './ride-routes';

/**
 * Every route, and every socket event as `EVENT <name>`, with who may call it.
 * `buildRequest` takes a fixture, creates the data that the route needs, and returns a request that succeeds.
 */
export const ROUTE_TABLE = Object.entries({ ...ACCOUNT_ROUTES, ...RIDE_ROUTES, ...DISPATCH_ROUTES }).map(
  ([route, [access, buildRequest = () => ({})]]) => ({ route, access, buildRequest }),
);
