import { format } from 'node:util';

import { afterEach, expect, jest } from '@jest/globals';

const messages: string[] = [];

for (const method of ['error', 'warn'] as const) {
  jest.spyOn(console, method).mockImplementation((...args) => void messages.push(format(...args)));
}

afterEach(() => {
  expect(messages.splice(0)).toEqual([]);
});
