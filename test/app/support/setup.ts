import { beforeEach, jest } from '@jest/globals';
import { resetFakeLocation } from '@/test/fakes/expo-location';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-maps', () => require('@/test/fakes/react-native-maps'));
jest.mock('expo-location', () => require('@/test/fakes/expo-location'));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

beforeEach(resetFakeLocation);
