import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { AppRoot } from '@/components/app/AppRoot';
import { defineLocationTask } from '@/lib/location-tracker';
import type { Services } from '@/lib/services';
import { createLocationReporter } from '@/store/location-reporter';
import { createServerClients } from '@/store/server-clients';
import { devStorage } from './dev-storage';
import { createLocalPushChannel } from './local-push-channel';
import { DevPanel } from './panel/DevPanel';

const clients = createServerClients(process.env.EXPO_PUBLIC_SERVER_URL ?? 'http://localhost:3000');
const services: Services = { ...clients, ...devStorage, push: createLocalPushChannel(clients.realtime) };
const routerContext = require.context('../app');

function DevApp() {
  return (
    <AppRoot services={services} routerContext={routerContext}>
      <DevPanel />
    </AppRoot>
  );
}

defineLocationTask(createLocationReporter(services));
registerRootComponent(DevApp);
