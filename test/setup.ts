import { cleanupAsync, configure } from '@testing-library/react-native/pure';
import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// Modules load lazily during the first render, which is slow with an empty transform cache.
configure({ asyncUtilTimeout: 30_000 });

// Runs before the library's own cleanup, which lets timers of lists and inputs fire outside `act`.
afterEach(cleanupAsync);

// React records a stack trace for each element, which is slow with Jest's limit of 100 frames.
Error.stackTraceLimit = 10;
