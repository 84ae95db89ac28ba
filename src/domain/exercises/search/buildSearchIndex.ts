import SearchableMap from 'minisearch/SearchableMap';

import type { Exercise } from '../exercise';
import {
  EQUIPMENT_TERMS,
  LOAD_TERMS,
  MAJOR_TERMS,
  MINOR_TERMS,
  MUSCLE_TERMS,
  PATTERN_TERMS,
  SYNONYMS,
} from './gymVocabulary';
import { expandSynonym, splitIntoWords } from './tokenize';

const MOVEMENT_TERM_WEIGHT = 4;
const EQUIPMENT_TERM_WEIGHT = 3;
const MAJOR_TERM_WEIGHT = 2.75;
const DEFAULT_TERM_WEIGHT = 2;
const MINOR_TERM_WEIGHT = 1.25;
/** For terms that mean little without the word before them, as in "pull-up" or "wide grip". */
const SUFFIX_TERM_WEIGHTS = { up: 1.25, grip: 0.4 };

export type IndexedExercise = {
  exercise: Exercise;
  /** Breaks ties between equal scores. */
  catalogueIndex: number;
  /** The distinct terms of the name, then those of each alias. */
  names: string[][];
};

export type SearchIndex = {
  /** Maps each accepted spelling ("curl", "db", "pullup") to the terms that it stands for. */
  spellings: SearchableMap<string[]>;
  exercisesByTerm: Map<string, IndexedExercise[]>;
  getTermWeight: (term: string) => number;
  /** Returns the families that have a name made of `terms`, whatever its equipment or stance. */
  findFamilies: (terms: string[]) => string[];
};

function toIndexedExercise(exercise: Exercise, catalogueIndex: number): IndexedExercise {
  const names = [exercise.name, ...exercise.aliases].map((name) => [
    ...new Set(splitIntoWords(name).flatMap(expandSynonym)),
  ]);
  return { exercise, catalogueIndex, names };
}

function getTagTerms({ equipment, muscleGroups, pattern }: Exercise): string[] {
  return [
    ...equipment.flatMap((value) => EQUIPMENT_TERMS[value]),
    ...MUSCLE_TERMS[muscleGroups[0]],
    ...(PATTERN_TERMS[pattern] ?? []),
  ];
}

function groupByTerm(entries: IndexedExercise[]): Map<string, IndexedExercise[]> {
  const exercisesByTerm = new Map<string, IndexedExercise[]>();
  for (const entry of entries) {
    for (const term of new Set(getTagTerms(entry.exercise).concat(...entry.names))) {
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

/** Returns the terms that end a name ("press") or occur in only one family's names ("arnold"). */
function findMovementTerms(entries: IndexedExercise[]): string[] {
  const finalTerms: string[] = [];
  const familiesByTerm = new Map<string, Set<string>>();
  for (const { exercise, names } of entries) {
    const [name = []] = names;
    finalTerms.push(...name.slice(-1));
    for (const term of name) {
      familiesByTerm.set(
        term,
        (familiesByTerm.get(term) ?? new Set<string>()).add(exercise.family),
      );
    }
  }
  const singleFamilyTerms = [...familiesByTerm].filter(([, families]) => families.size === 1);
  return [...finalTerms, ...singleFamilyTerms.map(([term]) => term)];
}

// Weighting by rarity, as full-text search does, would let "paused" outweigh "deadlift".
function collectTermWeights(entries: IndexedExercise[]): Map<string, number> {
  const weights = new Map<string, number>();
  const equipmentTerms = Object.values(EQUIPMENT_TERMS).flat();
  for (const term of MAJOR_TERMS) weights.set(term, MAJOR_TERM_WEIGHT);
  for (const term of findMovementTerms(entries)) weights.set(term, MOVEMENT_TERM_WEIGHT);
  for (const term of equipmentTerms) weights.set(term, EQUIPMENT_TERM_WEIGHT);
  for (const term of MINOR_TERMS) weights.set(term, MINOR_TERM_WEIGHT);
  for (const [term, weight] of Object.entries(SUFFIX_TERM_WEIGHTS)) weights.set(term, weight);
  return weights;
}

function toMovementKey(terms: string[]): string {
  return terms
    .filter((term) => !LOAD_TERMS.has(term) && !MINOR_TERMS.has(term))
    .sort()
    .join(' ');
}

function groupFamiliesByMovement(entries: IndexedExercise[]): Map<string, string[]> {
  const familiesByMovement = new Map<string, string[]>();
  for (const { exercise, names } of entries) {
    for (const key of names.map(toMovementKey)) {
      familiesByMovement.set(key, [...(familiesByMovement.get(key) ?? []), exercise.family]);
    }
  }
  return familiesByMovement;
}

export function buildSearchIndex(exercises: readonly Exercise[]): SearchIndex {
  const entries = exercises.map(toIndexedExercise);
  const exercisesByTerm = groupByTerm(entries);
  const termWeights = collectTermWeights(entries);
  const familiesByMovement = groupFamiliesByMovement(entries);
  return {
    spellings: collectSpellings(entries, exercisesByTerm.keys()),
    exercisesByTerm,
    getTermWeight: (term) => termWeights.get(term) ?? DEFAULT_TERM_WEIGHT,
    findFamilies: (terms) => familiesByMovement.get(toMovementKey(terms)) ?? [],
  };
}
