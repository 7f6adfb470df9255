import { Redirect, useLocalSearchParams } from 'expo-router';
import { LegalScreen } from '@/components/legal/LegalScreen';

export default function LegalRoute() {
  const { document } = useLocalSearchParams<{ document: string }>();
  if (document !== 'privacy' && document !== 'terms') return <Redirect href="/legal/privacy" />;
  return <LegalScreen document={document} />;
}
