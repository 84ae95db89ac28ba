import SearchableMap from 'minisearch/SearchableMap';

import type { Exercise } from '../exercise';
import { EQUIPMENT_TERMS, MINOR_TERMS, MUSCLE_TERMS, SYNONYMS } from './gymVocabulary';
import { expandSynonym, splitIntoWords } from './tokenize';

const MOVEMENT_TERM_WEIGHT = 3;
const DEFAULT_TERM_WEIGHT = 2;
const MINOR_TERM_WEIGHT = 1;

export type IndexedExercise = {
  exercise: Exercise;
  /** Position in the indexed list, which breaks ties. */
  position: number;
  /** The terms of the name, then those of each alias. */
  names: string[][];
};

export type SearchIndex = {
  /** Maps each accepted spelling ("curl", "db", "pullup") to the terms that it stands for. */
  spellings: SearchableMap<string[]>;
  exercisesByTerm: Map<string, IndexedExercise[]>;
  getTermWeight: (term: string) => number;
};

function toIndexedExercise(exercise: Exercise, position: number): IndexedExercise {
  const names = [exercise.name, ...exercise.aliases].map((name) =>
    splitIntoWords(name).flatMap(expandSynonym),
  );
  return { exercise, position, names };
}

function groupByTerm(entries: IndexedExercise[]): Map<string, IndexedExercise[]> {
  const exercisesByTerm = new Map<string, IndexedExercise[]>();
  for (const entry of entries) {
    const { equipment, muscleGroups } = entry.exercise;
    const tagTerms = equipment.map((value) => EQUIPMENT_TERMS[value]);
    for (const term of new Set(MUSCLE_TERMS[muscleGroups[0]].concat(...tagTerms, ...entry.names))) {
      const group = exercisesByTerm.get(term);
      if (group) group.push(entry);
      else exercisesByTerm.set(term, [entry]);
    }
  }
  return exercisesByTerm;
}

function collectSpellings(entries: IndexedExercise[], terms: Iterable<string>) {
  const spellings = new Map<string, string[]>();
  for (const name of entries.flatMap((entry) => entry.names)) {
    for (let index = 1; index < name.length; index += 1) {
      const adjacentTerms = name.slice(index - 1, index + 1);
      spellings.set(adjacentTerms.join(''), adjacentTerms);
    }
  }
  for (const word of [...terms, ...SYNONYMS.keys()]) spellings.set(word, expandSynonym(word));
  return SearchableMap.from(spellings);
}

export function buildSearchIndex(exercises: readonly Exercise[]): SearchIndex {
  const entries = exercises.map(toIndexedExercise);
  const exercisesByTerm = groupByTerm(entries);
  // A name ends in its movement: press, row, curl. Weighting by rarity, as full-text search does,
  // would let "paused" outweigh "deadlift".
  const movementTerms = new Set(entries.map(({ names }) => names[0]?.at(-1)));

  return {
    spellings: collectSpellings(entries, exercisesByTerm.keys()),
    exercisesByTerm,
    getTermWeight(term) {
      if (MINOR_TERMS.has(term)) return MINOR_TERM_WEIGHT;
      return movementTerms.has(term) ? MOVEMENT_TERM_WEIGHT : DEFAULT_TERM_WEIGHT;
    },
  };
}
