import { useLocalSearchParams } from 'expo-router';
import { deferScreen } from '@/components/app/defer-screen';

const OrderScreen = deferScreen('OrderScreen');

export default function OrderRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <OrderScreen orderId={id} />;
}
