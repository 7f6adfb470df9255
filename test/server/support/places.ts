export const PLACES = {
  tverskaya: { label: 'Тверская улица, 7', address: 'Москва, Тверская улица, 7', lat: 55.7575, lng: 37.6137 },
  arbat: { label: 'Улица Арбат, 26', address: 'Москва, улица Арбат, 26', lat: 55.7497, lng: 37.5916 },
  moscowCity: {
    label: 'Башня «Федерация»',
    address: 'Москва, Пресненская набережная, 12',
    lat: 55.7496,
    lng: 37.5374,
  },
  sheremetyevo: {
    label: 'Шереметьево, терминал B',
    address: 'Химки, аэропорт Шереметьево, терминал B',
    lat: 55.9815,
    lng: 37.4139,
  },
  /** Outside the service area. */
  tver: { label: 'Советская улица, 11', address: 'Тверь, Советская улица, 11', lat: 56.8596, lng: 35.9119 },
};
