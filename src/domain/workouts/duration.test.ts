import { expect, test } from 'vitest';

import { estimateMinutes, roundToDurationTag } from './duration';

test('estimateMinutes counts 3 s a rep and 90 s of rest a set', () => {
  expect(
    estimateMinutes([
      { sets: 4, reps: 10 },
      { sets: 5, reps: 5 },
    ]),
  ).toBe(16.75);
});

test.each([
  [0, 15],
  [22.4, 15],
  [22.5, 30],
  [74.9, 60],
  [75, 90],
  [650, 90],
])('roundToDurationTag rounds %d minutes to %i', (minutes, expected) => {
  expect(roundToDurationTag(minutes)).toBe(expected);
});
