import { callerEndpoints } from './callers';
import { dispatchEndpoints } from './dispatch';
import { driverEndpoints } from './driver';
import { favoriteEndpoints } from './favorites';
import { fleetEndpoints } from './fleet';
import { orderEndpoints } from './orders';
import { paymentMethodEndpoints } from './payment-methods';
import { placeEndpoints } from './places';
import { profileEndpoints } from './profile';
import { regularRouteEndpoints } from './regular-routes';
import { sessionEndpoints } from './sessions';
import { systemEndpoints } from './system';
import { tariffEndpoints } from './tariffs';

/** Every HTTP route. The server's router, the OpenAPI document and the app's client all derive from it. */
export const endpoints = {
  ...systemEndpoints,
  ...sessionEndpoints,
  ...profileEndpoints,
  ...placeEndpoints,
  ...favoriteEndpoints,
  ...paymentMethodEndpoints,
  ...tariffEndpoints,
  ...orderEndpoints,
  ...driverEndpoints,
  ...dispatchEndpoints,
  ...callerEndpoints,
  ...fleetEndpoints,
  ...regularRouteEndpoints,
} as const;

export type Endpoints = typeof endpoints;
export type EndpointKey = keyof Endpoints;
