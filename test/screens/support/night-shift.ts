import { postLocation } from '@/test/server/support/locations';
import { NANNY_WISHES } from '@/test/server/support/order-actions';
import { createOrder, createRide } from '@/test/server/support/orders';
import { PLACES } from '@/test/server/support/places';
import { createNanny } from '@/test/server/support/staff';
import type { TestServer } from '@/test/server/support/test-server';
import { createDispatcher, createDriver, createPassenger } from '@/test/server/support/users';

const SUBURB = {
  label: 'Рублёво-Успенское шоссе, 114, строение 3',
  address: 'Одинцовский городской округ, деревня Барвиха, Рублёво-Успенское шоссе, 114, строение 3',
  lat: 55.7396,
  lng: 37.2665,
};
const AIRPORT = { ...PLACES.sheremetyevo, kind: 'terminal' };

const DRIVERS = [
  { name: 'Сергей Волков', lat: 55.79, lng: 37.56 },
  {
    name: 'Константин Преображенский-Воронцов',
    car: 'Mercedes-Benz V-Class Exclusive, чёрный',
    plate: 'К741МН797',
    class: 'minivan',
    childSeats: { 1: 2, 2: 1 },
    acceptsPets: true,
    lat: 55.73,
    lng: 37.42,
  },
  {
    name: 'Артём Лебедев',
    car: 'BMW 5 Series, синий',
    plate: 'ЕК45877',
    childSeats: { 1: 1 },
    acceptsPets: true,
    hasElderlyTraining: true,
    lat: 55.74,
    lng: 37.65,
  },
  { name: 'Руслан Галиев', car: 'Genesis G80, серый', plate: 'О905ТР799', lat: 55.7, lng: 37.58 },
  {
    name: 'Дмитрий Орлов',
    car: 'Toyota Camry, белая',
    plate: 'НС31250',
    class: 'comfort_plus',
    lat: 55.83,
    lng: 37.64,
  },
  {
    name: 'Михаил Зайцев',
    car: 'Mercedes-Maybach S 580',
    plate: 'М001ММ77',
    class: 'vip',
    lat: 55.76,
    lng: 37.71,
  },
  { name: 'Игорь Белов', car: 'Audi A6, чёрный', plate: 'Т318УХ750', lat: 55.87, lng: 37.47 },
];

/** A fleet on the map and orders in most states, three minutes old so that some raise alerts. */
export async function seedNightShift(server: TestServer) {
  server.clock.advance({ minutes: -3 });
  const dispatcher = await createDispatcher(server);
  const passenger = await createPassenger(server, { name: 'Александра Константинопольская-Рождественская' });
  const drivers = [];
  for (const { lat, lng, ...options } of DRIVERS)
    drivers.push({ ...(await createDriver(server, options)), position: { lat, lng } });
  await createDriver(server, { name: 'Павел Морозов', plate: 'В264АЕ190', isOnShift: false });
  const nanny = await createNanny(dispatcher, 'Елизавета Александровна Тихомирова');
  await passenger.api.request('POST /places', { body: { ...SUBURB, label: 'Дом' } });
  await passenger.api.request('POST /places', { body: { ...PLACES.moscowCity, label: 'Офис' } });

  const createOrderForPassenger = async (name, overrides) =>
    createOrder(await createPassenger(server, { name }), overrides);
  const tomorrow = server.clock.getInstantAfter({ days: 1 });
  const finishedRide = await createRide(server, { dispatcher, driver: drivers[6], state: 'done' });
  const airportRide = await createRide(server, {
    dispatcher,
    passenger,
    driver: drivers[0],
    state: 'en_route',
    order: {
      destPlace: AIRPORT,
      wishes: [{ code: 'luggage', quantity: 2 }, { code: 'silent' }],
      note: 'Заезд со стороны Газетного переулка, шлагбаум откроет охрана',
      transferNumber: 'SU 1402',
    },
  });
  const nannyRide = await createRide(server, {
    dispatcher,
    driver: drivers[1],
    order: { class: 'minivan', originPlace: SUBURB, destPlace: PLACES.arbat, wishes: NANNY_WISHES },
  });
  const orders = {
    waiting: await createOrderForPassenger('Виктор Крылов', {
      originPlace: PLACES.arbat,
      destPlace: SUBURB,
      wishes: [{ code: 'pet' }, { code: 'child_seat', seatCategory: '1' }],
    }),
    longDistance: await createOrderForPassenger('Наталья Фомина', {
      destPlace: PLACES.tver,
      scheduledAt: tomorrow,
      wishes: [{ code: 'elderly_help', hasWheelchair: true }],
      rider: { name: 'Валентина Петровна', phone: '+79165550102' },
    }),
    event: await createOrderForPassenger('Мария Кузнецова', {
      originPlace: PLACES.moscowCity,
      destPlace: SUBURB,
      carCount: 12,
      scheduledAt: tomorrow,
    }),
  };

  server.clock.reset();
  for (const driver of drivers) {
    const tripId = driver === airportRide.driver ? airportRide.tripId : null;
    await postLocation(driver, tripId, driver.position);
  }
  return { dispatcher, passenger, nanny, orders, finishedRide, airportRide, nannyRide };
}
