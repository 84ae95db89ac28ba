import { expect, test } from 'vitest';

import { findFreeName } from './findFreeName';

test('returns a free name unchanged', () => {
  expect(findFreeName('Legs', ['Push'])).toBe('Legs');
});

test('appends the lowest free number, ignoring case', () => {
  expect(findFreeName('Legs', ['LEGS', 'legs 2', 'Legs 4'])).toBe('Legs 3');
});

test('shortens a full-length name by whole code points', () => {
  const name = '💪'.repeat(40);
  expect(findFreeName(name, [name])).toBe(`${'💪'.repeat(38)} 2`);
});
