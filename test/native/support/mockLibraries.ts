import 'react-native-gesture-handler/jestSetup';

import { jest } from '@jest/globals';
import type * as Reanimated from 'react-native-reanimated';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

jest.mock('react-native-reanimated', () => {
  const reanimated = jest.requireActual<typeof Reanimated>('react-native-reanimated');
  // The real hook needs the tag of a native view.
  const useScrollViewOffset = () => reanimated.useSharedValue(0);
  return { __esModule: true, ...reanimated, useScrollViewOffset };
});

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual<object>('@gorhom/bottom-sheet/mock'),
}));

// Nothing is laid out under Jest, and FlashList renders no row until it has measured itself.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual<object>('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 100 }),
}));

jest.mock('expo-linking', () => ({
  ...jest.requireActual<object>('expo-linking'),
  // The real one reads the scheme from the native app's manifest.
  createURL: (path: string) => `setfolk://${path}`,
  getLinkingURL: jest.fn(),
}));
