import type { Exercise } from '../exercise';
import type { IndexedExercise, SearchIndex } from './buildSearchIndex';
import type { QueryTerm } from './resolveQueryTerms';

/** Share of a term's weight when a tag or another alias has it, but not the name being scored. */
const INDIRECT_MATCH_FACTOR = 0.8;
/** Share of a term's weight when a whole word matches only as a prefix: "lat" in "lateral". */
const PREFIX_MATCH_FACTOR = 0.7;
/** Awarded in proportion to how much of a name the query covers, so that plain names lead. */
const NAME_COVERAGE_BONUS = 3;
const WHOLE_NAME_BONUS = 1;
const WORD_ORDER_BONUS = 0.1;
const POPULARITY_BONUS = 0.4;

type WeightedTerm = QueryTerm & { weight: number };
/** The query terms that an exercise matches, each with the score that it contributes. */
type TermScores = Map<QueryTerm, number>;

function addWeight(queryTerm: QueryTerm, index: SearchIndex): WeightedTerm {
  const terms = queryTerm.exactTerm ? [queryTerm.exactTerm] : [...queryTerm.candidates];
  return { ...queryTerm, weight: Math.max(...terms.map(index.getTermWeight)) };
}

function findMatches(queryTerms: WeightedTerm[], index: SearchIndex) {
  const matches = new Map<IndexedExercise, TermScores>();
  for (const queryTerm of queryTerms) {
    const { candidates, exactTerm, weight } = queryTerm;
    for (const term of candidates) {
      const score = exactTerm && term !== exactTerm ? weight * PREFIX_MATCH_FACTOR : weight;
      for (const entry of index.exercisesByTerm.get(term) ?? []) {
        const termScores: TermScores = matches.get(entry) ?? new Map();
        termScores.set(queryTerm, Math.max(score, termScores.get(queryTerm) ?? 0));
        matches.set(entry, termScores);
      }
    }
  }
  return matches;
}

function scoreName(name: string[], termScores: TermScores, termCount: number, index: SearchIndex) {
  let score = 0;
  const matchedPositions: number[] = [];
  for (const [{ candidates }, termScore] of termScores) {
    const position = name.findIndex(
      (term, termIndex) => candidates.has(term) && !matchedPositions.includes(termIndex),
    );
    if (position === -1) {
      score += termScore * INDIRECT_MATCH_FACTOR;
      continue;
    }
    const followsPreviousMatch = position === (matchedPositions.at(-1) ?? -1) + 1;
    score += termScore + (followsPreviousMatch ? WORD_ORDER_BONUS : 0);
    matchedPositions.push(position);
  }

  let nameWeight = 0;
  let matchedWeight = 0;
  name.forEach((term, position) => {
    const weight = index.getTermWeight(term);
    nameWeight += weight;
    if (matchedPositions.includes(position)) matchedWeight += weight;
  });
  const isWholeName = matchedPositions.length === name.length && name.length === termCount;
  return (
    score +
    (NAME_COVERAGE_BONUS * matchedWeight) / nameWeight +
    (isWholeName ? WHOLE_NAME_BONUS : 0)
  );
}

/**
 * Returns the best match, then every exercise that matches at least as many terms. An exercise
 * scores as its best name or alias.
 */
export function rankExercises(queryTerms: QueryTerm[], index: SearchIndex): Exercise[] {
  const weightedTerms = queryTerms.map((queryTerm) => addWeight(queryTerm, index));
  const hits = [...findMatches(weightedTerms, index)]
    .map(([{ exercise, names, position }, termScores]) => {
      const nameScores = names.map((name) => scoreName(name, termScores, queryTerms.length, index));
      const score = Math.max(...nameScores) + exercise.popularity * POPULARITY_BONUS;
      return { exercise, position, score, matchCount: termScores.size };
    })
    .sort((first, second) => second.score - first.score || first.position - second.position);

  const minMatchCount = hits[0]?.matchCount ?? 0;
  return hits.filter((hit) => hit.matchCount >= minMatchCount).map((hit) => hit.exercise);
}
