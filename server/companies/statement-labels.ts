import type { Language } from '@/domain/enums';

const ru = {
  tripsSheet: 'Поездки',
  summarySheet: 'Сводка',
  date: 'Дата и время (МСК)',
  order: 'Заказ',
  car: 'Машина',
  employee: 'Сотрудник',
  rider: 'Пассажир',
  origin: 'Откуда',
  destination: 'Куда',
  class: 'Класс',
  costCenter: 'Центр затрат',
  fare: 'Стоимость, ₽',
  total: 'Итого',
  operator: 'Исполнитель',
  company: 'Заказчик',
  periodStart: 'Начало периода',
  periodEnd: 'Конец периода',
  tripCount: 'Поездок',
  noCostCenter: 'Не указан',
  deletedEmployee: 'Аккаунт удалён',
  classes: {
    comfort_plus: 'Комфорт+',
    minivan: 'Минивэн',
    business: 'Бизнес',
    vip: 'VIP',
    delivery: 'Доставка',
  },
};

export type StatementLabels = typeof ru;

const en: StatementLabels = {
  tripsSheet: 'Trips',
  summarySheet: 'Summary',
  date: 'Date and time (MSK)',
  order: 'Order',
  car: 'Car',
  employee: 'Employee',
  rider: 'Rider',
  origin: 'From',
  destination: 'To',
  class: 'Class',
  costCenter: 'Cost centre',
  fare: 'Fare, ₽',
  total: 'Total',
  operator: 'Operator',
  company: 'Company',
  periodStart: 'Period start',
  periodEnd: 'Period end',
  tripCount: 'Trips',
  noCostCenter: 'Not given',
  deletedEmployee: 'Deleted account',
  classes: {
    comfort_plus: 'Comfort+',
    minivan: 'Minivan',
    business: 'Business',
    vip: 'VIP',
    delivery: 'Delivery',
  },
};

export const STATEMENT_LABELS: Record<Language, StatementLabels> = { ru, en };
