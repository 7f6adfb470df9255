export { NewOrderScreen as default } from '@/components/booking/NewOrderScreen';
