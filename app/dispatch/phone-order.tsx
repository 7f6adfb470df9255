export { PhoneOrderScreen as default } from '@/components/dispatch/phone-order/PhoneOrderScreen';
