export { RoutesScreen as default } from '@/components/regular-routes/RoutesScreen';
