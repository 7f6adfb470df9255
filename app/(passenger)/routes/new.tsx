export { NewRouteScreen as default } from '@/components/regular-routes/NewRouteScreen';
