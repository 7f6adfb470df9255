import type { PaymentKind } from '@/domain/enums';
import type { ApiInput } from '@/lib/api';

const createPlace = (label: string, address: string, lat: number, lng: number) => ({
  label,
  address,
  lat,
  lng,
});

export const HOME = createPlace('Тверская улица, 7', 'Москва, Тверская улица, 7', 55.758, 37.6117);
export const OFFICE = createPlace(
  'Башня «Федерация»',
  'Москва, Пресненская набережная, 12',
  55.7496,
  37.5374,
);
export const SCHOOL = createPlace('Дворец пионеров', 'Москва, улица Косыгина, 17', 55.7028, 37.5571);
export const HOTEL = createPlace('Гостиница «Метрополь»', 'Москва, Театральный проезд, 2', 55.7585, 37.6214);
export const CLINIC = createPlace('Боткинская больница', 'Москва, 2-й Боткинский проезд, 5', 55.7818, 37.553);
export const AIRPORT = createPlace(
  'Шереметьево, терминал B',
  'Москва, аэропорт Шереметьево, терминал B',
  55.9815,
  37.4139,
);

export interface DemoRide {
  booker: 'passenger' | 'colleague';
  payment: PaymentKind;
  order: Omit<ApiInput<'POST /orders'>['body'], 'paymentMethodId'>;
}

export interface PastRide extends DemoRide {
  daysAgo: number;
  /** Moscow time. */
  time: string;
  waitingMinutes?: number;
  feedback?: { stars: number; comment: string };
}

/** Oldest first. */
export const PAST_RIDES: PastRide[] = [
  {
    daysAgo: 34,
    time: '09:10',
    booker: 'colleague',
    payment: 'corporate',
    order: { class: 'business', originPlace: OFFICE, destPlace: AIRPORT, costCenter: 'Продажи' },
    feedback: { stars: 5, comment: '' },
  },
  {
    daysAgo: 19,
    time: '06:40',
    booker: 'passenger',
    payment: 'card',
    order: {
      class: 'minivan',
      originPlace: HOME,
      destPlace: AIRPORT,
      wishes: [
        { code: 'child_seat', seatCategory: '2' },
        { code: 'luggage', quantity: 4 },
      ],
    },
    feedback: { stars: 5, comment: 'Водитель помог с чемоданами, кресло уже было установлено.' },
  },
  {
    daysAgo: 9,
    time: '18:20',
    booker: 'passenger',
    payment: 'corporate',
    waitingMinutes: 22,
    order: { class: 'vip', originPlace: OFFICE, destPlace: HOTEL, costCenter: 'Дирекция' },
    feedback: { stars: 5, comment: '' },
  },
  {
    daysAgo: 6,
    time: '12:05',
    booker: 'passenger',
    payment: 'corporate',
    order: {
      class: 'delivery',
      originPlace: OFFICE,
      destPlace: HOTEL,
      delivery: { recipientName: 'Пётр Ильин', recipientPhone: '+79990000005', cargo: 'Папка с договорами' },
    },
  },
  {
    daysAgo: 4,
    time: '15:30',
    booker: 'passenger',
    payment: 'cash',
    order: {
      class: 'comfort_plus',
      originPlace: SCHOOL,
      destPlace: HOME,
      wishes: [{ code: 'child_seat', seatCategory: '2' }],
    },
    feedback: { stars: 5, comment: 'Очень аккуратно вёл.' },
  },
  {
    daysAgo: 2,
    time: '10:15',
    booker: 'colleague',
    payment: 'corporate',
    order: { class: 'business', originPlace: HOTEL, destPlace: OFFICE, costCenter: 'Продажи' },
    feedback: { stars: 4, comment: 'В салоне было прохладно.' },
  },
  {
    daysAgo: 1,
    time: '08:45',
    booker: 'passenger',
    payment: 'corporate',
    order: { class: 'business', originPlace: HOME, destPlace: OFFICE, wishes: [{ code: 'silent' }] },
  },
];
