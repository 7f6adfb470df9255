export const home = {
  addPlace: 'Add a place',
  continueOrder: 'Continue your order',
  routes: 'Regular routes',
  rentals: 'Self-drive rental',
};
