import { configureGlobal } from 'fast-check';

configureGlobal({ seed: 2027, numRuns: 150 });

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
