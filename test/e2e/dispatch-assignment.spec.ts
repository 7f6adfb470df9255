import { CHILD_SEAT, getDispatchOrder, NANNY_WISHES, putWishes } from '@/test/server/support/order-actions';
import { createOrder, createRide } from '@/test/server/support/orders';
import { createNanny } from '@/test/server/support/staff';
import { createDispatcher, createDriver, createPassenger } from '@/test/server/support/users';
import { getOrderPanel, getOrderPath, getQueueRow } from './support/console';
import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';

test.use({ serverOptions: {} });

test('filling 12 cars with 11 free drivers leaves one searching with the reason, also after a reload', async ({
  openApp,
  server,
}) => {
  for (let index = 1; index <= 11; index++) await createDriver(server, { name: `Driver ${index}` });
  const order = await createOrder(await createPassenger(server), {
    carCount: 12,
    scheduledAt: server.clock.getInstantAfter({ days: 1 }),
  });
  const page = await openApp(await createDispatcher(server), getOrderPath(order));
  const panel = getOrderPanel(page);

  async function expectOneCarUnfilled() {
    await expect(panel.getByText('Assigned', { exact: true })).toHaveCount(11);
    await expect(panel.getByText('No driver', { exact: true })).toHaveCount(1);
    await expect(panel).toContainText('1 car is still without a driver');
    await expect(panel).toContainText('No driver is free at that time');
    await expect(getQueueRow(page, order)).toContainText('11 of 12 assigned');
  }

  await getButton(page, 'Approve').click();
  await getButton(page.getByRole('dialog'), 'Approve').click();
  await getButton(page, 'Fill all cars').click();
  await getButton(page, 'Assign').click();
  await expectOneCarUnfilled();
  await page.reload();
  await expectOneCarUnfilled();
});

test('an assigned order leaves Unassigned on a second dispatcher’s screen with no reload', async ({
  openApp,
  server,
}) => {
  const driver = await createDriver(server);
  const order = await createOrder(await createPassenger(server));
  const firstPage = await openApp(await createDispatcher(server), getOrderPath(order));
  const secondPage = await openApp(await createDispatcher(server), '/dispatch');
  await secondPage.getByRole('tab', { name: 'Unassigned 1' }).click();
  await expect(getQueueRow(secondPage, order)).toBeVisible();

  await getButton(firstPage, 'Assign a driver').click();
  await getButton(firstPage, `Assign ${driver.name}`).click();

  await expect(secondPage.getByText('Every car has a driver')).toBeVisible();
  await expect(secondPage.getByRole('tab', { name: 'Unassigned 0' })).toBeVisible();
});

test('of two dispatchers assigning at once, the slower one is told and replaces nobody', async ({
  openApp,
  server,
}) => {
  const firstDriver = await createDriver(server, { name: 'Сергей Волков' });
  const secondDriver = await createDriver(server, { name: 'Артём Лебедев' });
  const dispatcher = await createDispatcher(server);
  const order = await createOrder(await createPassenger(server));
  const fasterPage = await openApp(dispatcher, getOrderPath(order));
  const slowerPage = await openApp(await createDispatcher(server), getOrderPath(order));
  await getButton(fasterPage, 'Assign a driver').click();
  await getButton(slowerPage, 'Assign a driver').click();

  await getButton(fasterPage, `Assign ${firstDriver.name}`).click();
  // The live update reaches the order behind the open sheet before the slower dispatcher chooses.
  await expect(slowerPage.getByText('Replace driver')).toBeAttached();
  await getButton(slowerPage, `Assign ${secondDriver.name}`).click();

  await expect(slowerPage.getByText(/another dispatcher/i)).toBeVisible();
  expect((await getDispatchOrder(dispatcher, order.id)).trips[0].driverId).toBe(firstDriver.id);
});

test('replacing a driver takes a confirmation and is recorded in the history', async ({
  openApp,
  server,
}) => {
  const { dispatcher, order } = await createRide(server);
  await createDriver(server, { name: 'Артём Лебедев' });
  const page = await openApp(dispatcher, getOrderPath(order));

  await getButton(page, 'Replace driver').click();
  await getButton(page, 'Assign Артём Лебедев').click();
  await expect(page.getByText('Сергей Волков loses the trip and its chat at once')).toBeVisible();
  await getButton(page, 'Replace').click();

  await expect(getOrderPanel(page)).toContainText('Сергей Волков → Артём Лебедев');
});

test('a wish that the assigned car cannot meet is flagged until the dispatcher overrides it', async ({
  openApp,
  server,
}) => {
  const { passenger, dispatcher, order } = await createRide(server);
  const page = await openApp(dispatcher, getOrderPath(order));
  await putWishes(passenger, order.id, [CHILD_SEAT]);
  await expect(getQueueRow(page, order)).toContainText('Car is unsuitable');

  await getButton(page, 'Keep this car').click();
  await expect(page.getByRole('dialog')).toContainText('Lacks category 1 seats');
  await getButton(page.getByRole('dialog'), 'Keep this car').click();

  await expect(getQueueRow(page, order)).toContainText('Assigned');
});

test('naming a nanny takes the order out of Custom', async ({ openApp, server }) => {
  const driver = await createDriver(server, { childSeats: { 1: 1 } });
  const { dispatcher, order } = await createRide(server, { driver, order: { wishes: NANNY_WISHES } });
  await createNanny(dispatcher, 'Вера Ильина');
  const page = await openApp(dispatcher, '/dispatch');
  await page.getByRole('tab', { name: 'Custom 1' }).click();
  await getQueueRow(page, order).click();

  await getButton(page, 'Assign a nanny').click();
  await getButton(page, 'Assign Вера Ильина').click();

  await expect(page.getByText('No custom orders')).toBeVisible();
});

test('blocking a driver returns their future trip to the queue', async ({ openApp, server }) => {
  const { dispatcher, driver, order } = await createRide(server, {
    order: { scheduledAt: server.clock.getInstantAfter({ days: 1 }) },
  });
  const page = await openApp(dispatcher, '/dispatch/fleet');

  await page.getByRole('button', { name: driver.name }).click();
  await getButton(page, 'Block').click();
  await getButton(page.getByRole('dialog', { name: 'Block this person?' }), 'Block').click();
  await page.getByRole('tab', { name: 'Queue: 1' }).click();

  await expect(getQueueRow(page, order)).toContainText('No driver');
});
