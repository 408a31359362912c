import AsyncStorage from '@react-native-async-storage/async-storage';
import '@shopify/flash-list/jestSetup';
import {configure} from '@testing-library/react-native/pure';
import './native';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The limit only ends a failing test.
configure({asyncUtilTimeout: 30000});

// React takes a stack trace for every element, and Jest asks for 100 frames of each.
Error.stackTraceLimit = 10;

// react-native-webrtc logs each of its steps.
jest.spyOn(console, 'log').mockImplementation(() => {});

// On a phone, each of these covers the screen of a debug build.
const complaints = ['warn', 'error'].map(level => jest.spyOn(console, level));
afterEach(() => expect(complaints.flatMap(({mock}) => mock.calls)).toEqual([]));

beforeEach(async () => {
  // A real server answers when it will, so updates cannot be wrapped in act().
  global.IS_REACT_ACT_ENVIRONMENT = false;
  await AsyncStorage.clear();
});
