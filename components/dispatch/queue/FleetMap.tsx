import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MapCar } from '@/components/map/map-props';
import { RideMap } from '@/components/map/RideMap';
import { radii } from '@/constants/theme';
import type { DispatchOrder } from '@/domain/contracts/dispatch-order';
import type { FleetDriver } from '@/domain/contracts/fleet';
import { MINUTE_MS } from '@/domain/moscow-time';
import { isTripOpen } from '@/domain/trip-state';
import { useDispatchOrder } from '@/hooks/dispatch-orders';
import { useDrivers } from '@/hooks/fleet';
import { FleetLegend, FreeDriverCard } from './FleetMapOverlays';
import { useFleetFocus } from './use-fleet-focus';

/** An idle driver reports once a minute, so their position stays current for longer. */
const IDLE_POSITION_MAX_AGE_MS = 3 * MINUTE_MS;
const LEGEND_HEIGHT = 48;

interface FleetMapProps {
  orderId?: string;
  /** A small static map of the order's own cars. */
  isPreview?: boolean;
  onSelectOrder: (orderId: string) => void;
}

/** Only the cars of `order` get a label. */
function toFleetCar(
  { id, plate, position, activeTrip }: FleetDriver,
  order: DispatchOrder | undefined,
): MapCar | null {
  if (!position) return null;
  const car: MapCar = activeTrip
    ? { id, ...position, tone: 'busy' }
    : { id, ...position, tone: 'free', maxAgeMs: IDLE_POSITION_MAX_AGE_MS };
  const trip = order?.trips.find(({ driverId, state }) => driverId === id && isTripOpen(state));
  if (!order || !trip) return car;
  return {
    ...car,
    tone: trip.alerts.length > 0 ? 'alert' : 'default',
    label: order.carCount > 1 ? String(trip.carNumber) : plate,
  };
}

export function FleetMap({ orderId, isPreview = false, onSelectOrder }: FleetMapProps) {
  const { t } = useTranslation();
  const drivers = useDrivers().data ?? [];
  const order = useDispatchOrder(orderId).data;
  const [freeDriverId, setFreeDriverId] = useState<string | null>(null);
  const freeDriver = drivers.find((driver) => driver.id === freeDriverId && !driver.activeTrip);
  const cars = drivers.flatMap((driver) => toFleetCar(driver, order) ?? []);
  const fleetFocus = useFleetFocus(cars);
  const orderCars = cars.filter((car) => car.label !== undefined);

  function selectCar(driverId: string) {
    const activeTrip = drivers.find((driver) => driver.id === driverId)?.activeTrip;
    setFreeDriverId(activeTrip ? null : driverId);
    if (activeTrip) onSelectOrder(activeTrip.orderId);
  }

  return (
    <View style={isPreview ? styles.preview : styles.pane}>
      <RideMap
        accessibilityLabel={t('dispatch.map.label')}
        isInteractive={!isPreview}
        pickup={order?.originPlace}
        destination={order?.destPlace}
        routePath={order?.routePath}
        cars={isPreview ? orderCars : cars}
        selectedCarId={freeDriver?.id ?? (orderCars.length === 1 ? orderCars[0]?.id : null)}
        focus={order ? [order.originPlace, order.destPlace, ...orderCars] : fleetFocus}
        focusKey={orderId}
        padding={isPreview ? undefined : { top: LEGEND_HEIGHT }}
        onSelectCar={selectCar}
      />
      {!isPreview && <FleetLegend drivers={drivers} />}
      {!isPreview && freeDriver && (
        <FreeDriverCard driver={freeDriver} onClose={() => setFreeDriverId(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1 },
  preview: { height: 190, overflow: 'hidden', borderRadius: radii.lg },
});
