export const home = {
  addPlace: 'Add a place',
  continueOrder: 'Continue the order',
  routes: 'Regular routes',
  rentals: 'Long-term rental',
};
