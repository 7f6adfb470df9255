import type { Trip } from '@/domain/contracts/order';
import type { DriverPosition } from '@/domain/contracts/positions';
import type { Track } from '@/domain/position-filter';
import { isTripActive } from '@/domain/trip-state';

export interface TrackedDriver {
  position: DriverPosition;
  /** The filter state that the driver's next fix is checked against. */
  track: Track;
}

/** The latest position of every driver, held in memory on each server. */
export class PositionStore {
  private readonly drivers = new Map<string, TrackedDriver>();

  getLatest(driverId: string): DriverPosition | undefined {
    return this.drivers.get(driverId)?.position;
  }

  /** A fix from the driver's previous trip is withheld: it would reveal where another passenger went. */
  getTripPosition(trip: Pick<Trip, 'id' | 'driverId' | 'state'>): DriverPosition | undefined {
    if (trip.driverId === null || !isTripActive(trip.state)) return undefined;
    const position = this.getLatest(trip.driverId);
    return position?.tripId === trip.id ? position : undefined;
  }

  getTrack(driverId: string): Track | undefined {
    return this.drivers.get(driverId)?.track;
  }

  /** Returns false, and stores nothing, if the driver already has a later position. */
  save(driver: TrackedDriver): boolean {
    const latest = this.getLatest(driver.position.driverId);
    if (latest && latest.positionAt > driver.position.positionAt) return false;
    this.drivers.set(driver.position.driverId, driver);
    return true;
  }
}
