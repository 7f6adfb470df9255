import { readdirSync } from 'node:fs';
import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import type { Profile } from '@/domain/contracts/profile';
import {
  buildDriverTrip,
  buildOrder,
  buildProfile,
  DELETION_PREVIEW,
  EMPTY_PAGE,
  IDS,
} from '@/test/fakes/fixtures';
import { buildStoredEntries } from '@/test/fakes/storage';
import { EMPTY_FLEET_ROUTES } from './support/console';
import { REGULAR_ROUTE } from './support/regular-route';
import { renderApp } from './support/render-app';

const API_ROUTES = {
  ...EMPTY_FLEET_ROUTES,
  'GET /orders/:id': buildOrder(),
  'GET /tracking/:token': buildOrder(),
  'GET /driver/trips': [buildDriverTrip({ seenAt: new Date().toISOString() })],
  'GET /me/deletion': DELETION_PREVIEW,
  'GET /trips/:id/chat': { orderId: IDS.order, orderNumber: 1042, tripState: 'assigned', isOpen: true },
  'GET /trips/:id/messages': EMPTY_PAGE,
  'GET /notices': EMPTY_PAGE,
  'GET /rental-requests': EMPTY_PAGE,
  'GET /route-requests': EMPTY_PAGE,
  'GET /route-requests/:id': REGULAR_ROUTE,
  'GET /dispatch/companies': EMPTY_PAGE,
  'GET /dispatch/feedback': EMPTY_PAGE,
  'GET /dispatch/rental-requests': { ...EMPTY_PAGE, counts: {} },
  'GET /dispatch/route-requests': { ...EMPTY_PAGE, counts: {} },
};

/** For each file in app/, a text that its screen shows once it has loaded. */
const EXPECTED_TEXTS = {
  '(passenger)/(tabs)/index': 'Where to?',
  '(passenger)/(tabs)/profile': 'No favourite places yet',
  '(passenger)/(tabs)/trips': 'Your trips will appear here',
  '(passenger)/delete-account': 'What is deleted',
  '(passenger)/favorites': 'No favourite places yet',
  '(passenger)/feedback': 'How do you like Kareta?',
  '(passenger)/order/new': 'Order Comfort+',
  '(passenger)/orders/[id]': 'Edit wishes',
  '(passenger)/payment-methods': 'Add a card',
  '(passenger)/rentals/index': 'A car for a month or for two years',
  '(passenger)/rentals/new': 'Rental period',
  '(passenger)/routes/[id]': 'Upcoming rides',
  '(passenger)/routes/index': 'Order it once',
  '(passenger)/routes/new': 'Permanent driver',
  '(sign-in)/code': 'Enter the code',
  '(sign-in)/sign-in': 'Get code',
  '+not-found': 'Page not found',
  'chat/[tripId]': 'No messages yet',
  'dispatch/companies': 'No companies yet',
  'dispatch/feedback': 'No feedback yet',
  'dispatch/fleet': 'Nobody here yet',
  'dispatch/index': 'Welcome to Kareta',
  'dispatch/phone-order': 'Start with the number',
  'dispatch/rentals': 'Passengers request a rental from their profile.',
  'dispatch/routes': 'Passengers request regular rides in the app.',
  'dispatch/tariffs': 'How a fare adds up',
  'driver/index': 'Upcoming',
  'driver/profile': 'Equipment',
  'driver/trips/[id]': 'Order No. 1042',
  'legal/[document]': 'Service operator',
  notices: 'No notifications yet',
  'track/[token]': 'No. 1042',
  welcome: 'What should we call you?',
};

function toPath(routeFile: string): string {
  return `/${routeFile}`
    .replace(/\(.+?\)\/|index$/g, '')
    .replace('[document]', 'terms')
    .replace(/\[\w+\]/, IDS.trip)
    .replace('+not-found', 'unknown-page');
}

/** The account that may open the route, or null if it needs none. */
function buildViewer(routeFile: string): Profile | null {
  if (/^(\(sign-in\)|legal|track)\//.test(routeFile)) return null;
  if (routeFile.startsWith('dispatch/')) return buildProfile({ role: 'dispatcher' });
  if (routeFile.startsWith('driver/')) return buildProfile({ role: 'driver' });
  return buildProfile(routeFile === 'welcome' ? { name: '' } : {});
}

/** A phone does not draw such a string, while a browser and the test renderer do. */
function listStringsOutsideText(nodes): string[] {
  return [nodes ?? []].flat().flatMap((node) => {
    if (typeof node === 'string') return node;
    return node.type === 'Text' ? [] : listStringsOutsideText(node.children);
  });
}

test('every route file is listed', () => {
  const routeFiles = readdirSync('app', { recursive: true, encoding: 'utf8' })
    .filter((file) => /\.tsx?$/.test(file) && !file.includes('_layout'))
    .map((file) => file.replaceAll('\\', '/').replace(/\.tsx?$/, ''));

  expect(Object.keys(EXPECTED_TEXTS).sort()).toEqual(routeFiles.sort());
});

test.each(Object.entries(EXPECTED_TEXTS))('%s renders', async (routeFile, expectedText) => {
  const profile = buildViewer(routeFile);
  const codeRequest = { phone: '+79161234567', resendAtMs: 0 };
  await renderApp(toPath(routeFile), {
    profile: { ...profile, language: 'en' },
    routes: API_ROUTES,
    storedEntries: {
      ...buildStoredEntries('en', profile && { token: 'test-token', profile }),
      'kareta.device.code-request': JSON.stringify({ state: { codeRequest }, version: 0 }),
    },
  });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(listStringsOutsideText(screen.toJSON())).toEqual([]);
});
