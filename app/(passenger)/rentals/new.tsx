export { NewRentalScreen as default } from '@/components/rentals/NewRentalScreen';
