import { readSheet } from 'read-excel-file/node';
import { describe, expect, test } from 'vitest';
import { sumMoney } from '@/domain/money';
import { createMoscowInstant, getMoscowMonth, getMoscowMonthRange } from '@/domain/moscow-time';
import { TEST_START_TIME } from './support/clock';
import { createCompanyAccount } from './support/company-accounts';
import { createOrder, createRide } from './support/orders';
import { PLACES } from './support/places';
import { setUpServer } from './support/set-up-server';

const server = setUpServer();
const PREVIOUS_MONTH = getMoscowMonth(TEST_START_TIME);
const MONTH = getMoscowMonth(getMoscowMonthRange(PREVIOUS_MONTH).end);

/** Sets the clock to 00:30 in Moscow on the 1st, when the UTC date is still in the previous month. */
async function setUpCompany() {
  server.clock.freeze();
  server.clock.set(createMoscowInstant(`${MONTH}-01`, '00:30'));
  const { dispatcher, company, employee } = await createCompanyAccount(server);
  const params = { id: company.id, month: MONTH };
  return {
    dispatcher,
    employee,
    finishRide: (order = {}) =>
      createRide(server, {
        state: 'done',
        passenger: employee,
        dispatcher,
        order: { paymentMethodId: employee.corporateMethodId, ...order },
      }),
    getStatement: (month = MONTH, query = {}) =>
      dispatcher.api.request('GET /dispatch/companies/:id/statements/:month', {
        params: { ...params, month },
        query,
      }),
    async readWorkbookSheet(sheetName: string) {
      const { bytes } = await dispatcher.api.download('GET /dispatch/companies/:id/statements/:month/xlsx', {
        params,
        query: {},
      });
      return readSheet(Buffer.from(bytes), sheetName);
    },
  };
}

describe('statement', () => {
  test('a ride at 00:30 Moscow time on the 1st is on the new month’s statement', async () => {
    const { finishRide, getStatement } = await setUpCompany();
    const { tripId } = await finishRide();

    expect((await getStatement()).items).toMatchObject([{ tripId }]);
    expect((await getStatement(PREVIOUS_MONTH)).items).toEqual([]);
  });

  test('personal rides are left out', async () => {
    const { employee, finishRide, getStatement } = await setUpCompany();
    await finishRide({ paymentMethodId: employee.cashMethodId });

    expect(await getStatement()).toMatchObject({ items: [], total: 0 });
  });

  test('an open order is reserved but not billed', async () => {
    const { employee, getStatement } = await setUpCompany();
    const order = await createOrder(employee, { paymentMethodId: employee.corporateMethodId, carCount: 2 });

    expect(await getStatement()).toMatchObject({ total: 0, tripCount: 0, openTotal: order.total });
  });

  test('paging loses no ride among equal pickup times', async () => {
    const { finishRide, getStatement } = await setUpCompany();
    const rides = [await finishRide(), await finishRide(), await finishRide()];
    const firstPage = await getStatement(MONTH, { limit: 2 });
    const secondPage = await getStatement(MONTH, { limit: 2, cursor: firstPage.next });

    expect([...firstPage.items, ...secondPage.items]).toMatchObject(rides.map(({ tripId }) => ({ tripId })));
  });

  test('every total equals the receipts to the kopeck', async () => {
    const { dispatcher, finishRide, getStatement, readWorkbookSheet } = await setUpCompany();
    const receiptAmounts = [];
    for (const [costCenter, amount] of [
      ['Продажи', 0.1],
      ['Закупки', 0.2],
    ] as const) {
      const ride = await finishRide({ costCenter });
      const order = await dispatcher.api.request('POST /dispatch/trips/:id/fare-corrections', {
        params: { id: ride.tripId },
        body: { reason: 'parking', amount, currentFare: ride.order.total },
      });
      receiptAmounts.push(...order.trips[0]!.receipt!.map((line) => line.amount));
    }
    const expectedTotal = sumMoney(receiptAmounts);

    expect((await getStatement()).total).toBe(expectedTotal);
    expect((await readWorkbookSheet('Поездки')).at(-1)?.at(-1)).toBe(expectedTotal);
    expect((await readWorkbookSheet('Сводка')).at(-1)).toEqual(['Итого', expectedTotal]);
  });

  test('the total survives the employee’s account deletion', async () => {
    const { employee, finishRide, getStatement } = await setUpCompany();
    const { order } = await finishRide();
    await employee.api.request('DELETE /me');

    expect(await getStatement()).toMatchObject({ total: order.total, items: [{ employeeName: null }] });
  });
});

describe('spreadsheet', () => {
  test('a row has a real Moscow date and real numbers', async () => {
    const { finishRide, readWorkbookSheet } = await setUpCompany();
    const { order } = await finishRide({
      costCenter: '007',
      rider: { name: 'Гость', phone: '+79160000001' },
    });
    const [date, ...cells] = (await readWorkbookSheet('Поездки'))[1]!;

    // A spreadsheet stores a date as fractional days, so the reader can be a millisecond off.
    expect(Number(date)).toBeCloseTo(Date.parse(`${MONTH}-01T00:30:00Z`), -1);
    expect(cells).toEqual([
      order.number,
      1,
      'Анна Смирнова',
      'Гость',
      PLACES.tverskaya.address,
      PLACES.sheremetyevo.address,
      'Бизнес',
      '007',
      order.total,
    ]);
  });

  test.each(['=1+1', '<b>R&D</b>'])('the name %s stays text', async (name) => {
    const { employee, finishRide, readWorkbookSheet } = await setUpCompany();
    await employee.api.request('PATCH /me', { body: { name } });
    await finishRide();

    expect((await readWorkbookSheet('Поездки'))[1]).toContain(name);
  });

  test('an empty month has only the header and a zero total', async () => {
    const { readWorkbookSheet } = await setUpCompany();

    expect((await readWorkbookSheet('Поездки')).map((row) => row.at(-1))).toEqual(['Стоимость, ₽', 0]);
  });
});
