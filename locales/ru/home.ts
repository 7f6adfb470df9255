export const home = {
  addPlace: 'Добавить место',
  continueOrder: 'Продолжить заказ',
  routes: 'Регулярные маршруты',
  rentals: 'Аренда без\u00A0водителя',
};
