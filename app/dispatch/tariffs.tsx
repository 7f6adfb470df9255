import { deferScreen } from '@/components/app/defer-screen';

export default deferScreen('TariffsScreen');
