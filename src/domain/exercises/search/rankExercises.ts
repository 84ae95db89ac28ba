import type { Exercise } from '../exercise';
import type { IndexedExercise, SearchIndex } from './buildSearchIndex';
import { BODY_REGION_TERMS, LOAD_TERMS, MUSCLE_TERMS } from './gymVocabulary';
import type { QueryTerm } from './resolveQueryTerms';

/** Share of a term's weight when a tag or another alias has it, but not the name being scored. */
const INDIRECT_MATCH_FACTOR = 0.85;
/** Scaled by the Jaccard similarity of name and query, so that a plain name leads its variants. */
const SIMILARITY_BONUS = 2;
/** For a name with the query's terms and no others, in the query's order. */
const IDENTICAL_NAME_BONUS = 1;
/** For the family that the query names. Above an equipment term's weight, so the movement wins. */
const NAMED_FAMILY_BONUS = 3.25;
/** For each pair of terms that is adjacent in both: "low to high" is not "high to low". */
const WORD_ORDER_BONUS = 0.02;
/** For the name that the list displays, as opposed to an alias. */
const DISPLAYED_NAME_BONUS = 0.1;
/** For a displayed name with a query term: "press" lists presses before the "Press-Up" alias. */
const VISIBLE_MATCH_BONUS = 0.6;
/** For a displayed name that starts as the query does: "pul" is on the way to "Pull-Up". */
const SAME_START_BONUS = 0.15;
const POPULARITY_BONUS = 0.45;
/** Above any name's score for one term, so that "back" lists the back staples first. */
const MUSCLE_GROUP_QUERY_SCORE = 10;
/** A hit is listed if it matches this share of the query weight that the best hit matches. */
const MIN_MATCHED_WEIGHT_RATIO = 0.85;

type WeightedTerm = QueryTerm & { weight: number };
type WeightedQuery = { terms: WeightedTerm[]; weight: number };
/** The query terms that an exercise matches, in query order, each with its best match factor. */
type TermMatches = Map<WeightedTerm, number>;

function sumWeights(terms: Iterable<WeightedTerm>): number {
  let sum = 0;
  for (const { weight } of terms) sum += weight;
  return sum;
}

function toWeightedQuery(queryTerms: QueryTerm[], index: SearchIndex): WeightedQuery {
  const terms = queryTerms.map(({ exactTerm, candidates }) => {
    const weights = (exactTerm ? [exactTerm] : [...candidates.keys()]).map(index.getTermWeight);
    return { exactTerm, candidates, weight: Math.min(...weights) };
  });
  return { terms, weight: sumWeights(terms) };
}

function findMatches(query: WeightedQuery, index: SearchIndex) {
  const matchesByEntry = new Map<IndexedExercise, TermMatches>();
  for (const queryTerm of query.terms) {
    for (const [term, factor] of queryTerm.candidates) {
      for (const entry of index.exercisesByTerm.get(term) ?? []) {
        const matches: TermMatches = matchesByEntry.get(entry) ?? new Map();
        matches.set(queryTerm, Math.max(factor, matches.get(queryTerm) ?? 0));
        matchesByEntry.set(entry, matches);
      }
    }
  }
  return matchesByEntry;
}

function scoreName(name: string[], matches: TermMatches, query: WeightedQuery, index: SearchIndex) {
  let score = 0;
  let sharedWeight = 0;
  let unsharedQueryWeight = query.weight;
  let nextNameTerm: string | undefined;
  for (const [{ candidates, weight }, factor] of matches) {
    const term = name.find((nameTerm) => candidates.get(nameTerm) === factor);
    if (term === undefined) {
      score += weight * factor * INDIRECT_MATCH_FACTOR;
      continue;
    }
    score += weight * factor + (term === nextNameTerm ? WORD_ORDER_BONUS : 0);
    sharedWeight += index.getTermWeight(term) * factor;
    unsharedQueryWeight -= weight * factor;
    nextNameTerm = name[name.indexOf(term) + 1];
  }
  const nameWeight = name.reduce((sum, term) => sum + index.getTermWeight(term), 0);
  const similarity = sharedWeight / (nameWeight + unsharedQueryWeight);
  const isIdentical =
    name.length === query.terms.length &&
    name.every((term, termIndex) => term === query.terms[termIndex]?.exactTerm);
  return score + similarity * SIMILARITY_BONUS + (isIdentical ? IDENTICAL_NAME_BONUS : 0);
}

function namesMuscleGroup({ exactTerm }: QueryTerm, { muscleGroups }: Exercise): boolean {
  return MUSCLE_TERMS[muscleGroups[0]].some(
    (term, termIndex) => term === exactTerm && (termIndex === 0 || BODY_REGION_TERMS.has(term)),
  );
}

function scoreRelevance(
  { exercise, names }: IndexedExercise,
  matches: TermMatches,
  query: WeightedQuery,
  index: SearchIndex,
): number {
  if (query.terms.every((term) => namesMuscleGroup(term, exercise))) {
    return MUSCLE_GROUP_QUERY_SCORE;
  }
  const nameScores = names.map(
    (name, nameIndex) =>
      scoreName(name, matches, query, index) + (nameIndex === 0 ? DISPLAYED_NAME_BONUS : 0),
  );
  const isMatchVisible = names[0]?.some((term) =>
    query.terms.some(({ candidates }) => candidates.has(term)),
  );
  return Math.max(...nameScores) + (isMatchVisible ? VISIBLE_MATCH_BONUS : 0);
}

/** Returns the families of the movement in a query such as "Leg Extension (Cable)". */
function findNamedFamilies(queryTerms: QueryTerm[], index: SearchIndex): string[] {
  const terms = queryTerms.flatMap(
    ({ exactTerm, candidates }) => exactTerm ?? [...candidates.keys()],
  );
  return terms.some((term) => LOAD_TERMS.has(term)) ? index.findFamilies(terms) : [];
}

function startsLikeQuery({ names: [name = []] }: IndexedExercise, terms: QueryTerm[]): boolean {
  return terms[0]?.candidates.has(name[0] ?? '') ?? false;
}

/** Returns the best match, then every exercise that matches about as much of the query. */
export function rankExercises(queryTerms: QueryTerm[], index: SearchIndex): Exercise[] {
  const query = toWeightedQuery(queryTerms, index);
  const namedFamilies = new Set(findNamedFamilies(queryTerms, index));
  const hits = Array.from(findMatches(query, index), ([entry, matches]) => ({
    entry,
    score:
      scoreRelevance(entry, matches, query, index) +
      (namedFamilies.has(entry.exercise.family) ? NAMED_FAMILY_BONUS : 0) +
      (startsLikeQuery(entry, queryTerms) ? SAME_START_BONUS : 0) +
      entry.exercise.popularity * POPULARITY_BONUS,
    matchedWeight: sumWeights(matches.keys()),
  })).sort(
    (first, second) =>
      second.score - first.score || first.entry.catalogueIndex - second.entry.catalogueIndex,
  );

  const minMatchedWeight = (hits[0]?.matchedWeight ?? 0) * MIN_MATCHED_WEIGHT_RATIO;
  return hits
    .filter((hit) => hit.matchedWeight >= minMatchedWeight)
    .map((hit) => hit.entry.exercise);
}
