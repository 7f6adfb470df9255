export { RentalsScreen as default } from '@/components/rentals/RentalsScreen';
