import { PLACES } from '@/test/server/support/places';
import { createPassenger } from '@/test/server/support/users';
import { expect, test } from './support/fixtures';

const OPERATOR_STYLE = {
  version: 8,
  sources: {
    roads: {
      type: 'geojson',
      data: { type: 'FeatureCollection', features: [] },
      attribution: '<a href="/">© Operator tiles</a>',
    },
  },
  layers: [{ id: 'roads', type: 'line', source: 'roads' }],
};

async function openWithStyle({ openApp, server }, styleResponse) {
  const page = await openApp(await createPassenger(server), '/api/health');
  const config = { ...(await server.api.request('GET /config')), mapStyleUrl: `${server.url}/style.json` };
  await page.route('**/api/config', (route) => route.fulfill({ json: config }));
  await page.route('**/style.json', (route) => route.fulfill(styleResponse));
  await page.goto('/');
  return page;
}

test('the map draws the operator’s style and credits its data', async ({ openApp, server }) => {
  const page = await openWithStyle({ openApp, server }, { json: OPERATOR_STYLE });
  await expect(page.getByTestId('map-canvas')).toHaveText('© Operator tiles');
});

test('the map falls back to the sketch when the operator’s style fails to load', async ({
  openApp,
  server,
}) => {
  const page = await openWithStyle({ openApp, server }, { status: 503 });
  await expect
    .poll(async () => (await page.requests()).some((request) => request.url().endsWith('/style.json')))
    .toBe(true);
  await expect(page.getByTestId('map-canvas')).toContainText('Natural Earth');
});

test('after a drag, the recenter button returns the pin to where it started', async ({
  openApp,
  server,
  t,
}) => {
  const page = await openApp(await createPassenger(server), '/', { position: PLACES.sheremetyevo });
  await page.getByTestId('origin-field').filter({ hasText: 'Шереметьево' }).click();
  await page.getByRole('button', { name: 'Choose on the map' }).click();
  const address = page.getByLabel('Address', { exact: true });
  await expect(page.getByTestId('map-picker').getByTestId('map-canvas')).toContainText('Natural Earth');

  await page.mouse.move(100, 200);
  await page.mouse.down();
  await page.mouse.move(250, 450, { steps: 5 });
  await page.mouse.up();
  await expect(address).toHaveValue('');
  await page.getByRole('button', { name: t('map.recenter') }).click();

  await expect(address).toHaveValue(PLACES.sheremetyevo.label);
});
