import type { DriverRequest } from '@/domain/contracts/fleet';
import type { Contact } from '@/domain/contracts/primitives';
import type { Role, ServiceClass } from '@/domain/enums';
import type { Coordinates } from '@/domain/geometry';

export interface DemoDriver extends DriverRequest {
  startPosition: Coordinates;
}

export const TEST_LOGINS: Record<Role, Contact> = {
  passenger: { name: 'Анна Смирнова', phone: '+79990000001' },
  dispatcher: { name: 'Ольга Соколова', phone: '+79990000002' },
  driver: { name: 'Сергей Волков', phone: '+79990000003' },
};

export const COLLEAGUE: Contact = { name: 'Михаил Орлов', phone: '+79990000004' };

export const NANNIES: Contact[] = [
  { name: 'Елена Морозова', phone: '+79990000201' },
  { name: 'Татьяна Белова', phone: '+79990000202' },
  { name: 'Марина Зайцева', phone: '+79990000203' },
];

const ALL_SEATS = { childSeats: { '0+': 1, '1': 2, '2': 2, '3': 2 } };
const BOOSTERS = { childSeats: { '2': 1, '3': 1 } };
const PETS = { acceptsPets: true };
const FULLY_EQUIPPED = { ...ALL_SEATS, ...PETS, hasElderlyTraining: true };

/** The driver whom a developer plays. The simulation never moves this car. */
export const TEST_DRIVER: DriverRequest = {
  ...TEST_LOGINS.driver,
  ...FULLY_EQUIPPED,
  class: 'business',
  car: 'Mercedes-Benz E-Class',
  plate: 'К001РТ777',
};

type DriverRow = [name: string, car: string, plate: string, lat: number, lng: number, equipment?: object];

const DRIVER_ROWS: Record<ServiceClass, DriverRow[]> = {
  comfort_plus: [
    ['Алексей Кузнецов', 'Toyota Camry', 'А214МР797', 55.7702, 37.6331, FULLY_EQUIPPED],
    ['Рустам Галиев', 'Kia K5', 'Е538ОК799', 55.7361, 37.5893, PETS],
    ['Ирина Лебедева', 'Skoda Superb', 'Н762ТС777', 55.7903, 37.5567, ALL_SEATS],
  ],
  minivan: [
    ['Виктор Фёдоров', 'Mercedes-Benz V-Class', 'М350ВК777', 55.7468, 37.5702, FULLY_EQUIPPED],
    ['Артём Новиков', 'Hyundai Staria', 'О917СА799', 55.7735, 37.6568, ALL_SEATS],
    ['Георгий Макаров', 'Volkswagen Multivan', 'Т446УХ750', 55.7297, 37.6364, PETS],
  ],
  business: [
    ['Дмитрий Павлов', 'BMW 5 Series', 'В505ОР777', 55.7741, 37.5889, FULLY_EQUIPPED],
    ['Андрей Семёнов', 'Audi A6', 'С128КМ797', 55.7372, 37.6249, BOOSTERS],
    ['Тимур Ахметов', 'Genesis G80', 'Р683ЕН799', 55.7489, 37.5412, PETS],
  ],
  vip: [
    ['Константин Воронцов', 'Mercedes-Maybach S-Class', 'Х700АМ777', 55.7516, 37.5841, FULLY_EQUIPPED],
    ['Игорь Белоусов', 'BMW 7 Series', 'У077ВТ799', 55.7662, 37.6392],
  ],
  delivery: [
    ['Павел Егоров', 'Lada Largus', 'К391НЕ790', 55.7612, 37.6561],
    ['Денис Крылов', 'Volkswagen Caddy', 'А845РУ750', 55.7803, 37.6012],
  ],
};

export const SIMULATED_DRIVERS: DemoDriver[] = Object.entries(DRIVER_ROWS)
  .flatMap(([serviceClass, rows]) => rows.map((row) => ({ serviceClass: serviceClass as ServiceClass, row })))
  .map(({ serviceClass, row: [name, car, plate, lat, lng, equipment] }, index) => ({
    name,
    phone: `+79990000${101 + index}`,
    class: serviceClass,
    car,
    plate,
    startPosition: { lat, lng },
    ...equipment,
  }));
