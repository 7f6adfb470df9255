import { fireEvent, screen } from '@testing-library/react-native';
import type { DriverTrip } from '@/domain/contracts/driver';
import type { Handover } from '@/domain/contracts/order';
import type { TripState } from '@/domain/enums';
import { buildDriver } from '@/test/fakes/fixtures';
import { advanceTime, renderApp } from './render-app';

/** Opens a trip against a fake server that accepts every action. */
export async function renderDriverTrip(initialTrip: DriverTrip, { isOnShift = false } = {}) {
  let trip = initialTrip;
  const updateTrip = (changes: Partial<DriverTrip>) => (trip = { ...trip, ...changes });
  const app = await renderApp(`/driver/trips/${trip.id}`, {
    role: 'driver',
    routes: {
      'GET /driver/me': buildDriver({ isOnShift }),
      'GET /driver/trips': () => [trip],
      'POST /driver/location': { isAccepted: true },
      'POST /trips/:id/seen': () => updateTrip({ seenAt: new Date().toISOString() }),
      'POST /trips/:id/checklist': ({ body }) => updateTrip({ confirmedWishIds: body.wishIds as string[] }),
      'POST /trips/:id/state': ({ body }) => updateTrip({ state: body.state as TripState }),
      'POST /trips/:id/handover': ({ body }) => updateTrip({ handover: body as Handover }),
    },
  });
  await screen.findByText('Order No. 1042');

  return {
    ...app,
    /** Changes the trip on the server and announces it on the socket. */
    async changeTrip(changes: Partial<DriverTrip>) {
      updateTrip(changes);
      app.realtime.emit('order:update', { orderId: trip.orderId });
      await advanceTime(1000);
    },
  };
}

/** Presses the footer's button, then lets the double-tap guard expire. */
export async function pressNextAction() {
  fireEvent.press(screen.getByTestId('next-action'));
  await advanceTime(1000);
}
