export { RoutesConsole as default } from '@/components/regular-routes/console/RoutesConsole';
