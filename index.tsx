import '@expo/metro-runtime';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { ctx } from 'expo-router/_ctx';
import { AppRoot } from '@/components/app/AppRoot';
import { deviceTokenStore } from '@/lib/device-token-store';
import { defineLocationTask } from '@/lib/location-tracker';
import { getServerUrl } from '@/lib/server-url';
import type { Services } from '@/lib/services';
import { createLocationReporter } from '@/store/location-reporter';
import { createServerClients } from '@/store/server-clients';

const services: Services = {
  ...createServerClients(getServerUrl()),
  push: null,
  storage: AsyncStorage,
  tokenStore: deviceTokenStore,
};

function App() {
  return <AppRoot services={services} routerContext={ctx} />;
}

defineLocationTask(createLocationReporter(services));
registerRootComponent(App);
