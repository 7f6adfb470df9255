import type { carColors } from '@/constants/map-colors';
import type { Coordinates } from '@/domain/geometry';

export type CarTone = keyof typeof carColors;

export interface MapCar extends Coordinates {
  id: string;
  /** Degrees clockwise from north. */
  heading: number | null;
  positionAt: string | null;
  /** The position age at which the car turns gray. Defaults to 60 seconds. */
  maxAgeMs?: number;
  label?: string;
  tone?: Exclude<CarTone, 'stale'>;
}

/** A car with staleness applied to its tone and label. */
export interface CanvasCar extends Omit<MapCar, 'tone'> {
  tone: CarTone;
}

export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface MapBounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

export interface MapPin extends Coordinates {
  kind: 'user' | 'pickup' | 'destination';
}

export interface MapRoute {
  path: readonly Coordinates[];
  /** True when `path` only connects the two ends and follows no road. */
  isSchematic: boolean;
}

/** What each platform's map draws. */
export interface MapCanvasProps {
  pins: readonly MapPin[];
  route: MapRoute | null;
  cars: readonly CanvasCar[];
  selectedCarId: string | null;
  bounds: MapBounds;
  /** While true, the camera keeps `bounds` in view. */
  isFollowing: boolean;
  padding: MapPadding;
  /** Height of the strip that a panel covers. The attribution stays above it. */
  coveredBottom: number;
  isInteractive: boolean;
  accessibilityLabel: string;
  onSelectCar?: (carId: string) => void;
  onUserMove: () => void;
  onCenterChange?: (center: Coordinates) => void;
}
