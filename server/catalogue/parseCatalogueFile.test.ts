import { describe, expect, it } from 'vitest';

import { parseCatalogueFile } from './parseCatalogueFile';

const entry = {
  id: 'plank',
  name: 'Plank',
  aliases: [],
  muscleGroups: ['core'],
  equipment: ['none'],
  difficulty: 1,
  instructions: { setup: 'Lie down.', movement: 'Hold.', cue: 'Brace.', mistake: 'Sagging.' },
  family: 'plank',
  pattern: 'trunkBrace',
  mechanics: 'isolation',
  isPerSide: false,
  isHold: true,
  popularity: 3,
  repRange: 'high',
};

describe('parseCatalogueFile', () => {
  it('joins the instructions into four lines', () => {
    expect(parseCatalogueFile('core', [entry])).toEqual([
      { ...entry, instructions: 'Lie down.\nHold.\nBrace.\nSagging.' },
    ]);
  });

  it('names the entry, file and field of an invalid value', () => {
    const entries = [entry, { ...entry, name: 'Side Plank', difficulty: 4 }];

    expect(() => parseCatalogueFile('core', entries)).toThrow(
      /"Side Plank" at index 1 of core\.json.*difficulty/s,
    );
  });

  it('rejects an unknown field', () => {
    const entries = [{ ...entry, alias: 'Front Plank' }];

    expect(() => parseCatalogueFile('core', entries)).toThrow('"alias"');
  });

  it("rejects an entry outside its main muscle group's file", () => {
    expect(() => parseCatalogueFile('quads', [entry])).toThrow(
      'The first of muscleGroups must be "quads"',
    );
  });

  it.each([
    { cue: '  ', message: 'Must not be empty' },
    { cue: 'Brace.\nBreathe.', message: 'Must not contain a newline' },
  ])('rejects the instruction $cue', ({ cue, message }) => {
    const entries = [{ ...entry, instructions: { ...entry.instructions, cue } }];

    expect(() => parseCatalogueFile('core', entries)).toThrow(message);
  });
});
