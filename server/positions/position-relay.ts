import type { DriverPosition } from '@/domain/contracts/positions';
import type { ServerContext } from '@/server/context';
import type { LocalSockets } from '@/server/realtime/local-sockets';
import { POSITION_TOPIC } from '@/server/realtime/topics';

const FLEET_BATCH_INTERVAL_MS = 1000;

/** Sends each position to its passenger at once, and to dispatchers in batches. Returns the stop function. */
export function startPositionRelay({ bus, positions }: ServerContext, sockets: LocalSockets): () => void {
  const fleetBatch = new Map<string, DriverPosition>();

  bus.subscribe(POSITION_TOPIC, (message) => {
    if (!positions.save(message)) return;
    const { position, trip } = message;
    fleetBatch.set(position.driverId, position);
    if (!trip || !position.tripId) return;
    sockets.emitToProfile(trip.passengerId, 'trip:update', {
      tripId: position.tripId,
      orderId: trip.orderId,
      state: trip.state,
      driverId: position.driverId,
      driverLat: position.lat,
      driverLng: position.lng,
      heading: position.heading,
      positionAt: position.positionAt,
      etaMin: trip.etaMin,
    });
  });

  const timer = setInterval(() => {
    if (fleetBatch.size > 0)
      sockets.emitToAudience({ dispatchers: true }, 'fleet:positions', [...fleetBatch.values()]);
    fleetBatch.clear();
  }, FLEET_BATCH_INTERVAL_MS);
  return () => clearInterval(timer);
}
