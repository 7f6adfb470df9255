import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { DeferredContent } from '@/components/core/DeferredContent';
import { IconButton } from '@/components/core/IconButton';
import { mapColors } from '@/constants/map-colors';
import { layout, space } from '@/constants/theme';
import type { Coordinates } from '@/domain/geometry';
import { useNow } from '@/hooks/use-now';
import { useStableValue } from '@/hooks/use-stable-value';
import { isPositionStale } from './map-cars';
import { createArc, getBounds } from './map-geometry';
import type { CanvasCar, MapCar, MapPadding, MapPin, MapRoute } from './map-props';
import { MapCanvas } from './MapCanvas';

/** Keeps a marker and its tag at the edge of the fitted area fully visible. */
const MARKER_MARGIN = 44;

interface RideMapProps {
  pickup?: Coordinates | null;
  destination?: Coordinates | null;
  /** The road geometry. Without it, a dashed arc joins the pickup and the destination. */
  routePath?: readonly Coordinates[] | null;
  /** Replaces the line between the pickup and the destination. Null hides it. */
  route?: MapRoute | null;
  cars?: readonly MapCar[];
  userPosition?: Coordinates | null;
  selectedCarId?: string | null;
  onSelectCar?: (carId: string) => void;
  /** The points that the camera follows. Defaults to the route, then the pins, then the city. */
  focus?: readonly Coordinates[];
  /** Moving the map stops the following. A new key resumes it. */
  focusKey?: string | null;
  /** The edges that other content covers. */
  padding?: Partial<MapPadding>;
  isInteractive?: boolean;
  /** Called when the camera comes to rest. */
  onCenterChange?: (center: Coordinates) => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

function createRoute({ pickup, destination, routePath }: RideMapProps): MapRoute | null {
  if (routePath && routePath.length > 1) return { path: routePath, isSchematic: false };
  return pickup && destination ? { path: createArc(pickup, destination), isSchematic: true } : null;
}

function createPins({ userPosition, pickup, destination }: RideMapProps): MapPin[] {
  const points = { user: userPosition, destination, pickup };
  return (['user', 'destination', 'pickup'] as const).flatMap((kind) => {
    const point = points[kind];
    return point ? { kind, lat: point.lat, lng: point.lng } : [];
  });
}

export function RideMap(props: RideMapProps) {
  const { cars = [], focus, focusKey = null, isInteractive = true } = props;
  const { top = 0, right = 0, bottom = 0, left = 0 } = props.padding ?? {};
  const { t } = useTranslation();
  const now = useNow();
  const [following, setFollowing] = useState({ focusKey, isActive: true });
  if (following.focusKey !== focusKey) setFollowing({ focusKey, isActive: true });

  function applyStaleness(car: MapCar): CanvasCar {
    if (!isPositionStale(car, now)) return { ...car, tone: car.tone ?? 'default' };
    return { ...car, tone: 'stale', label: [car.label, t('map.updating')].filter(Boolean).join(' · ') };
  }

  const pins = createPins(props);
  const { route = createRoute(props) } = props;
  const ridePoints = [...pins.filter((pin) => pin.kind !== 'user'), ...(route?.path ?? [])];
  const scene = useStableValue({
    pins,
    route,
    cars: cars.map(applyStaleness),
    bounds: getBounds([focus, ridePoints].find((points) => points?.length) ?? pins),
    padding: {
      top: top + MARKER_MARGIN,
      right: right + MARKER_MARGIN,
      bottom: bottom + MARKER_MARGIN,
      left: left + MARKER_MARGIN,
    },
  });

  return (
    <View style={[styles.map, props.style]} testID="ride-map">
      <DeferredContent>
        <MapCanvas
          {...scene}
          selectedCarId={props.selectedCarId ?? null}
          isFollowing={following.isActive}
          coveredBottom={bottom}
          isInteractive={isInteractive}
          accessibilityLabel={props.accessibilityLabel ?? t('map.title')}
          onSelectCar={props.onSelectCar}
          onUserMove={() => following.isActive && setFollowing({ focusKey, isActive: false })}
          onCenterChange={props.onCenterChange}
        />
      </DeferredContent>
      {!following.isActive && (
        <IconButton
          icon="locate"
          variant="floating"
          label={t('map.recenter')}
          onPress={() => setFollowing({ focusKey, isActive: true })}
          style={[styles.recenter, { right: right + layout.margin, bottom: bottom + space.md }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden', backgroundColor: mapColors.land },
  recenter: { position: 'absolute' },
});
