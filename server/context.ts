import type pg from 'pg';
import type { Logger } from 'pino';
import type { ClusterBus } from './cluster/bus';
import type { Config } from './config';
import type { Executor } from './db/connection';
import type { OpenOrderCache } from './dispatch/open-order-cache';
import type { PushGateway } from './gateways/push-gateway';
import type { RoadRouter } from './gateways/road-router';
import type { SmsSender } from './gateways/sms';
import type { PersonalOrderBatcher } from './orders/insert-orders';
import type { PlaceCatalog } from './places/place-catalog';
import type { DriverStatusCache } from './positions/driver-status';
import type { PositionStore } from './positions/position-store';
import type { RealtimePublisher } from './realtime/publisher';
import type { SessionStore } from './sessions/session-store';
import type { TariffCache } from './tariffs/tariff-cache';

/** The dependencies of every handler, use case and job. */
export interface ServerContext extends Executor {
  config: Config;
  pool: pg.Pool;
  logger: Logger;
  now(): Date;
  sms: SmsSender;
  /** Null when the operator has no push provider. Notices then stay in the app and in SMS. */
  push: PushGateway | null;
  router: RoadRouter;
  bus: ClusterBus;
  sessions: SessionStore;
  tariffs: TariffCache;
  openOrders: OpenOrderCache;
  personalOrderBatcher: PersonalOrderBatcher;
  places: PlaceCatalog;
  positions: PositionStore;
  driverStatuses: DriverStatusCache;
  realtime: RealtimePublisher;
}
