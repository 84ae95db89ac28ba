import { describe, expect, it } from 'vitest';

import type { Exercise } from '../../src/domain/exercises/exercise';
import { type Equipment, MUSCLE_GROUP_VALUES } from '../../src/domain/tags';
import { loadCatalogue } from './loadCatalogue';

const catalogue = loadCatalogue();

/** Text that matches `pattern` requires at least one of `equipment`. */
const EQUIPMENT_TERMS: { pattern: RegExp; equipment: Equipment[] }[] = [
  { pattern: /\bdumbbells?\b/i, equipment: ['dumbbells'] },
  { pattern: /\bkettlebells?\b/i, equipment: ['kettlebell'] },
  { pattern: /\b(barbell|landmine|ez[- ]bar)\b/i, equipment: ['barbell'] },
  { pattern: /\bbands?\b/i, equipment: ['bands'] },
  { pattern: /\bbench(es)?\b/i, equipment: ['bench'] },
  { pattern: /\b(cable|pulley)s?\b/i, equipment: ['cables'] },
  { pattern: /\b(smith|(pull-up|dip|parallel) bars?)\b/i, equipment: ['machines'] },
  {
    pattern: /\b((medicine|stability) ball|plyo box|ab wheel|sled|rings)\b/i,
    equipment: ['machines'],
  },
  { pattern: /\b(machine|platform|rollers?|ropes?)\b/i, equipment: ['machines', 'cables'] },
  { pattern: /\b(bar|plate)s?\b/i, equipment: ['barbell', 'machines', 'cables'] },
  { pattern: /\bseat\b/i, equipment: ['bench', 'machines', 'cables'] },
];

const UNTAGGED_EQUIPMENT_PATTERN =
  /\b(towel|partner|sofa|doorway|slider|(on|on to|onto|off) a (box|chair|step|table))s?\b/i;

function listIds(predicate: (exercise: Exercise) => boolean): string[] {
  return catalogue.filter(predicate).map(({ id }) => id);
}

function findDuplicates<Value>(values: Value[]): Value[] {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

describe('catalogue entries', () => {
  it('have unique ids', () => {
    expect(findDuplicates(catalogue.map(({ id }) => id))).toEqual([]);
  });

  it('have unique names and aliases, ignoring case and punctuation', () => {
    const normalizedNames = catalogue
      .flatMap(({ name, aliases }) => [name, ...aliases])
      .map((name) => name.toLowerCase().replace(/[^\p{L}\p{N}]/gu, ''));

    expect(findDuplicates(normalizedNames)).toEqual([]);
  });

  it('share no set-up or movement text', () => {
    const lines = catalogue.flatMap(({ instructions }) => instructions.split('\n').slice(0, 2));

    expect(findDuplicates(lines)).toEqual([]);
  });

  it.each(['muscleGroups', 'equipment'] as const)('repeat no value in %s', (field) => {
    expect(listIds((exercise) => findDuplicates<string>(exercise[field]).length > 0)).toEqual([]);
  });

  it('never combine "none" with other equipment', () => {
    expect(listIds(({ equipment }) => equipment.includes('none') && equipment.length > 1)).toEqual(
      [],
    );
  });

  it.each(EQUIPMENT_TERMS)('list one of $equipment if they mention $pattern', (term) => {
    const invalidIds = listIds(
      ({ name, instructions, equipment }) =>
        term.pattern.test(`${name}\n${instructions}`) &&
        !term.equipment.some((value) => equipment.includes(value)),
    );

    expect(invalidIds).toEqual([]);
  });

  it('use no equipment that has no tag', () => {
    expect(listIds(({ instructions }) => UNTAGGED_EQUIPMENT_PATTERN.test(instructions))).toEqual(
      [],
    );
  });
});

describe('catalogue coverage', () => {
  it('has at least 400 exercises', () => {
    expect(catalogue.length).toBeGreaterThanOrEqual(400);
  });

  it.each(MUSCLE_GROUP_VALUES)('has enough %s exercises for dumbbells and a floor', (group) => {
    const minimumCount = group === 'calves' ? 5 : 7;
    const ids = listIds(
      ({ muscleGroups, equipment }) =>
        muscleGroups[0] === group &&
        equipment.every((value) => value === 'dumbbells' || value === 'none'),
    );

    expect(ids.length).toBeGreaterThanOrEqual(minimumCount);
  });

  it('has 4 dumbbell-only chest exercises besides push-ups, at intermediate level or under', () => {
    const ids = listIds(
      ({ muscleGroups, equipment, family, difficulty }) =>
        muscleGroups[0] === 'chest' &&
        equipment.every((value) => value === 'dumbbells') &&
        family !== 'push-up' &&
        difficulty <= 2,
    );

    expect(ids.length).toBeGreaterThanOrEqual(4);
  });

  it('lists calves for only two no-equipment exercises', () => {
    const ids = listIds(
      ({ muscleGroups, equipment }) =>
        equipment.includes('none') && muscleGroups.includes('calves'),
    );

    expect(ids).toEqual(['bodyweight-calf-raise', 'single-leg-calf-raise']);
  });
});
