import type { Coordinates } from '@/domain/geometry';

export interface LocationFix extends Coordinates {
  heading: number | null;
  /** By the phone's clock. */
  takenAtMs: number;
}

export type FixHandler = (fix: LocationFix) => Promise<void>;

export interface TrackingOptions {
  intervalMs: number;
  /** Android shows this for as long as the foreground service runs. */
  notification: { title: string; body: string };
}

/** `newly_granted` means started after a permission prompt, when background access can be offered. */
export type TrackingStatus = 'started' | 'newly_granted' | 'denied';
