import './seed';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@/services/tones', () => ({
  tones: jest.requireActual('./recordingTones').createRecordingTones(),
}));

jest.mock('@/services/storage', () => ({
  openRepository: jest.fn(),
  rescueDatabase: jest.fn(),
  startFresh: jest.fn(),
}));

jest.mock('expo-crypto', () => ({
  randomUUID: () => jest.requireActual('node:crypto').randomUUID(),
}));

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => undefined),
}));

// The real icons load their font first, and would update outside `act`.
jest.mock('@expo/vector-icons/Ionicons', () => () => null);
