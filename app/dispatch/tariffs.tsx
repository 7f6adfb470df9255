export { TariffsScreen as default } from '@/components/fleet/TariffsScreen';
