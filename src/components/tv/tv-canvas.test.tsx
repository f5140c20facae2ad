import { renderHook } from '@testing-library/react-native';
import { Dimensions, Platform } from 'react-native';

import { useTvCanvas } from './tv-canvas';

function getCanvasAt720pHighDensity(isTv: boolean) {
  jest.spyOn(Platform, 'isTV', 'get').mockReturnValue(isTv);
  jest.spyOn(Dimensions, 'get').mockReturnValue({ width: 1280 / 1.5, height: 720 / 1.5, scale: 1.5, fontScale: 1 });
  return renderHook(useTvCanvas).result.current;
}

afterEach(() => jest.restoreAllMocks());

test('a TV that reports less than 960×540 keeps the TV layout', () => {
  expect(getCanvasAt720pHighDensity(true).isCompact).toBe(false);
});

test('a phone of the same size gets the compact layout', () => {
  expect(getCanvasAt720pHighDensity(false).isCompact).toBe(true);
});
