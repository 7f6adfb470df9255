import { expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { IDS } from '@/test/fakes/fixtures';
import { renderConsole } from './support/console';
import { advanceTime } from './support/render-app';

const RECORD = { id: '00000000-0000-4000-8000-000000000010', createdAt: '2026-01-10T09:00:00.000Z' };
const AUTHOR = { profileId: IDS.passenger, passengerName: 'Анна Смирнова', passengerPhone: '+79161234567' };
const COMPANY = {
  ...RECORD,
  name: 'Volga',
  code: 'KARETA77',
  active: true,
  monthlyLimit: 900,
  monthSpend: 950,
  memberCount: 1,
};

const OTHER_COMPANY = { ...COMPANY, id: '00000000-0000-4000-8000-000000000011', name: 'Yauza' };
const STATEMENT_ROUTE = 'GET /dispatch/companies/:id/statements/:month';

function renderCompanies() {
  return renderConsole('/dispatch/companies', {
    'GET /dispatch/companies': { items: [COMPANY, OTHER_COMPANY], next: null },
    'GET /dispatch/companies/:id': ({ params }) => (params.id === COMPANY.id ? COMPANY : OTHER_COMPANY),
    [STATEMENT_ROUTE]: {
      items: [],
      next: null,
      month: '2026-01',
      total: 600,
      openTotal: 350,
      tripCount: 1,
      monthlyLimit: 900,
    },
  });
}

test('a statement counts booked rides against the limit', async () => {
  await renderCompanies();
  fireEvent.press(await screen.findByText('Volga'));

  expect(await screen.findByText('50 ₽ over the 900 ₽ limit')).toBeOnTheScreen();
});

test('the chosen month stays from one company to the next', async () => {
  const { api } = await renderCompanies();
  fireEvent.press(await screen.findByText('Volga'));
  fireEvent.press(await screen.findByLabelText('Previous month'));
  await advanceTime(0);
  const { month } = api.listRequests(STATEMENT_ROUTE)[1].params;

  fireEvent.press(screen.getByLabelText('Back'));
  fireEvent.press(await screen.findByText('Yauza'));
  await screen.findByTestId('statement-totals');

  expect(api.listRequests(STATEMENT_ROUTE).at(-1)?.params).toEqual({ id: OTHER_COMPANY.id, month });
});

test('a contacted rental can only be closed', async () => {
  const rental = {
    ...RECORD,
    ...AUTHOR,
    number: 7,
    state: 'contacted',
    class: 'vip',
    startDate: '2026-02-01',
    months: 3,
    comment: '',
    reply: '',
    updatedAt: RECORD.createdAt,
  } as const;
  await renderConsole('/dispatch/rentals', {
    'GET /dispatch/rental-requests': ({ query }) => ({
      items: query.state === 'contacted' ? [rental] : [],
      next: null,
      counts: { new: 0, contacted: 1 },
    }),
  });
  fireEvent.press(await screen.findByText('Contacted'));

  expect(await screen.findByText('Close request')).toBeOnTheScreen();
  expect(screen.queryByText('Mark contacted')).toBeNull();
});

test('feedback from a deleted account is labeled', async () => {
  const feedback = {
    ...RECORD,
    profileId: null,
    passengerName: null,
    passengerPhone: null,
    tripId: IDS.trip,
    orderId: IDS.order,
    orderNumber: 1042,
    driverName: 'Сергей Волков',
    driverRating: 4.5,
    stars: 2,
    comment: '',
  };
  await renderConsole('/dispatch/feedback', { 'GET /dispatch/feedback': { items: [feedback], next: null } });

  expect(await screen.findByText('Deleted account')).toBeOnTheScreen();
});
