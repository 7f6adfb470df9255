import type { ServerEventName, ServerEvents, TripUpdate } from '@/domain/contracts/socket-events';
import { defineTopic } from '@/server/cluster/bus';
import type { TrackedDriver } from '@/server/positions/position-store';

export interface Audience {
  profileIds?: readonly string[];
  dispatchers?: boolean;
}

interface EventMessage {
  audience: Audience;
  name: ServerEventName;
  payload: ServerEvents[ServerEventName];
}

interface PositionMessage extends TrackedDriver {
  /** Null for a driver with no active trip. */
  trip: (Pick<TripUpdate, 'orderId' | 'state' | 'etaMin'> & { passengerId: string }) | null;
}

/** A socket event, which each server emits to the members of the audience that are connected to it. */
export const EVENT_TOPIC = defineTopic<EventMessage>('event');

export const POSITION_TOPIC = defineTopic<PositionMessage>('position');

/** Carries the ids of drivers whose active trip or shift may have changed. */
export const DRIVERS_CHANGED_TOPIC = defineTopic<readonly string[]>('drivers-changed');

/** Carries a profile id. */
export const DISCONNECT_TOPIC = defineTopic<string>('disconnect');
