import { buildOrder, IDS } from '@/test/fakes/fixtures';

const { originPlace, destPlace, createdAt } = buildOrder();

export const REGULAR_ROUTE = {
  id: IDS.order,
  number: 7,
  state: 'active',
  passenger: { name: 'Анна Смирнова', phone: '+79160000001' },
  origin: originPlace,
  dest: destPlace,
  weekdays: [1, 3],
  time: '08:00',
  class: 'business',
  driverId: IDS.driver,
  driver: { name: 'Сергей Волков', phone: '+79160000002', car: 'BMW 5', plate: 'А123ВС777', rating: null },
  nanny: null,
  rider: null,
  wishes: [],
  paymentKind: 'cash',
  estimate: 1100,
  pause: null,
  createdAt,
  rides: [
    {
      date: '2027-01-18',
      status: 'ordered',
      order: { id: IDS.order, tripState: 'assigned', driverId: IDS.trip, driverName: 'Олег Зайцев' },
    },
  ],
};
