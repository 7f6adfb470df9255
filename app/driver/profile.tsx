export { DriverProfileScreen as default } from '@/components/driver/DriverProfileScreen';
