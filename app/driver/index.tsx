export { DriverHomeScreen as default } from '@/components/driver/DriverHomeScreen';
