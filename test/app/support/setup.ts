import { beforeEach, jest } from '@jest/globals';
import { resetFakeLocation } from '@/test/fakes/expo-location';
import { FIXTURE_TIME } from '@/test/fakes/fixtures';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-maps', () => jest.requireActual('@/test/fakes/react-native-maps'));
jest.mock('expo-location', () => jest.requireActual('@/test/fakes/expo-location'));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual<Crypto>('node:crypto').randomUUID }));

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(FIXTURE_TIME) });
  resetFakeLocation();
});
