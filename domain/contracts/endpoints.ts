import { autoAssignEndpoints } from './auto-assign';
import { callerEndpoints } from './callers';
import { companyEndpoints } from './companies';
import { dispatchEndpoints } from './dispatch';
import { driverEndpoints } from './driver';
import { favoriteEndpoints } from './favorites';
import { feedbackEndpoints } from './feedback';
import { fleetEndpoints } from './fleet';
import { messageEndpoints } from './messages';
import { noticeEndpoints } from './notices';
import { orderEndpoints } from './orders';
import { paymentMethodEndpoints } from './payment-methods';
import { placeEndpoints } from './places';
import { positionEndpoints } from './positions';
import { profileEndpoints } from './profile';
import { regularRouteEndpoints } from './regular-routes';
import { rentalEndpoints } from './rentals';
import { sessionEndpoints } from './sessions';
import { systemEndpoints } from './system';
import { tariffEndpoints } from './tariffs';
import { trackingEndpoints } from './tracking';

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
  ...companyEndpoints,
  ...feedbackEndpoints,
  ...rentalEndpoints,
  ...messageEndpoints,
  ...noticeEndpoints,
  ...trackingEndpoints,
  ...positionEndpoints,
  ...autoAssignEndpoints,
} as const;

export type Endpoints = typeof endpoints;
export type EndpointKey = keyof Endpoints;
