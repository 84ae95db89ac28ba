import { describe, expect, test } from 'vitest';

import { cleanName, formatCount, toNameKey, toSearchKey } from './text';

describe('toNameKey', () => {
  test.each([
    ['case and a trailing space', 'LEGS ', 'Legs'],
    ['repeated and non-breaking spaces', 'Leg \u00A0 Day', 'leg day'],
    ['a decomposed accent', 'Cafe\u0301', 'Café'],
    ['full-width letters', 'Ｌｅｇｓ', 'legs'],
    ['a zero-width space', 'Le\u200Bgs', 'legs'],
    ['a sharp s', 'Große Runde', 'GROSSE RUNDE'],
    ['an emoji variation selector', 'Legs ❤\uFE0F', 'Legs ❤'],
  ])('ignores %s', (_description, left, right) => {
    expect(toNameKey(left)).toBe(toNameKey(right));
  });

  test('distinguishes accented from unaccented letters', () => {
    expect(toNameKey('Año')).not.toBe(toNameKey('Ano'));
  });
});

test('cleanName keeps a joined emoji whole', () => {
  expect(cleanName('  Lift   🏋️‍♀️ ')).toBe('Lift 🏋️‍♀️');
});

test('toSearchKey removes accents and typographic quotes', () => {
  expect(toSearchKey(' Zoë’s  DÍA ')).toBe("zoe's dia");
});

test.each([
  [0, '0 saves'],
  [1, '1 save'],
  [1234567, '1,234,567 saves'],
])('formatCount formats %i as "%s"', (count, expected) => {
  expect(formatCount(count, 'save')).toBe(expected);
});
