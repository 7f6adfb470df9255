export { RentalsConsole as default } from '@/components/rentals/RentalsConsole';
