import type { Role } from '../enums';
import type { ErrorBody } from '../errors';
import type { Message, MessageRequest } from './messages';
import type { Notice } from './notices';
import type { Trip } from './order';
import type { DriverPosition, LocationReport, LocationResult } from './positions';

export type Acknowledgement<Result> = ({ ok: true } & Result) | { ok: false; error: ErrorBody };

/** The payload and the acknowledged result of each event that a client sends. */
export interface ClientRequests {
  'message:send': { payload: MessageRequest; result: { message: Message } };
  'driver:location': { payload: LocationReport; result: LocationResult };
}
export type ClientEventName = keyof ClientRequests;

export const CLIENT_EVENT_ACCESS: Record<ClientEventName, readonly Role[]> = {
  'message:send': ['passenger', 'driver', 'dispatcher'],
  'driver:location': ['driver'],
};

export interface TripUpdate extends Pick<
  Trip,
  'orderId' | 'state' | 'driverId' | 'driverLat' | 'driverLng' | 'heading' | 'positionAt' | 'etaMin'
> {
  tripId: string;
}

export interface ReadMark {
  tripId: string;
  readerId: string;
  /** The reader has seen every message up to and including this one. */
  sequence: number;
  readAt: string;
}

/** The payload of each event that the server sends. */
export interface ServerEvents {
  /** To the booker on every accepted position, and to the booker and the driver on every change. */
  'trip:update': TripUpdate;
  /** To the booker, the drivers and all dispatchers after any change to the order. */
  'order:update': { orderId: string };
  'message:new': Message;
  'message:read': ReadMark;
  'notice:new': Notice;
  /** To dispatchers once a second: the positions that changed since the previous batch. */
  'fleet:positions': DriverPosition[];
  /** The app refetches the queries under `queryKey`. An empty key means all of them. */
  'query:invalidate': { queryKey: readonly string[] };
}
export type ServerEventName = keyof ServerEvents;
