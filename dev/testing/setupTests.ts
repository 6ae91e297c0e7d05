import 'react-native-gesture-handler/jestSetup';
import { format } from 'node:util';

import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

setUpTests();

jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('./bottomSheetMock').bottomSheetMock);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// FlashList's own jestSetup mocks the same measurements, but also an export that version 2.0 lacks.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 200, height: 100 }),
}));

// An icon is a font glyph, which would become part of its control's text.
jest.mock('@expo/vector-icons/Ionicons', () => () => null);

// Unmounted queries keep 5-minute garbage collection timers, which Jest would await.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout,
  setInterval,
  clearInterval,
});

configure({ asyncUtilTimeout: 10_000 });

let consoleMessages: string[] = [];

beforeEach(() => {
  // Sync, timers and queries update state on their own, so tests wait for results instead of wrapping each in act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  consoleMessages = [];
  console.error = console.warn = (...values) => consoleMessages.push(format(...values));
});

afterEach(() => expect(consoleMessages).toEqual([]));
