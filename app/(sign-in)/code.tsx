import { Redirect } from 'expo-router';
import { CodeScreen } from '@/components/sign-in/CodeScreen';
import { useCodeRequest } from '@/store/code-request';

export default function CodeRoute() {
  const { codeRequest } = useCodeRequest();
  return codeRequest ? <CodeScreen {...codeRequest} /> : <Redirect href="/sign-in" />;
}
