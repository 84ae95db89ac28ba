import { expect, it } from 'vitest';

import { fitPhotoSize } from './photo';

it.each([
  [4000, 3000, 1600, 1200],
  [3024, 4032, 1200, 1600],
  [800, 600, 800, 600],
  [9000, 2, 1600, 1],
])('fitPhotoSize turns %i×%i into %i×%i', (width, height, expectedWidth, expectedHeight) => {
  expect(fitPhotoSize({ width, height })).toEqual({ width: expectedWidth, height: expectedHeight });
});
