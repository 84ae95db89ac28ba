import type { SearchIndex } from './buildSearchIndex';

const MIN_ABBREVIATION_LENGTH = 3;
const MIN_TYPO_LENGTH = 4;

type Spellings = SearchIndex['spellings'];

/** One word of a query, as the index terms that it may stand for. */
export type QueryTerm = {
  /** The candidate that the word spells in full, if any. */
  exactTerm?: string;
  candidates: Set<string>;
};

function isSingleTerm(terms: string[]): boolean {
  return terms.length === 1;
}

function findCompletions(prefix: string, spellings: Spellings): string[][] {
  return [...spellings.atPrefix(prefix).values()];
}

function findCorrections(word: string, spellings: Spellings): string[][] {
  const corrections: string[][] = [];
  // Levenshtein distance counts a transposition as two edits, so those are looked up directly.
  for (let index = 1; index < word.length; index += 1) {
    const swappedPair = word.charAt(index) + word.charAt(index - 1);
    const terms = spellings.get(word.slice(0, index - 1) + swappedPair + word.slice(index + 1));
    if (terms) corrections.push(terms);
  }
  if (word.length >= MIN_TYPO_LENGTH) {
    for (const [terms] of spellings.fuzzyGet(word, 1).values()) corrections.push(terms);
  }
  return corrections;
}

/** Merges the shortest of `readings` by position: "leg press" or "leg pull" gives two terms. */
function mergeReadings(readings: string[][]): QueryTerm[] {
  if (readings.length === 0) return [];
  const length = Math.min(...readings.map((terms) => terms.length));
  const shortestReadings = readings.filter((terms) => terms.length === length);
  return Array.from({ length }, (_, index) => ({
    candidates: new Set(shortestReadings.flatMap((terms) => terms.slice(index, index + 1))),
  }));
}

function resolveWord(word: string, isLastWord: boolean, spellings: Spellings): QueryTerm[] {
  const exactTerms = spellings.get(word);
  const mayBeUnfinished = isLastWord || word.length >= MIN_ABBREVIATION_LENGTH;
  const completions = mayBeUnfinished ? findCompletions(word, spellings) : [];

  const completedTerms = completions.filter(isSingleTerm).flat();
  if (completedTerms.length > 0) {
    const exactTerm = exactTerms && isSingleTerm(exactTerms) ? exactTerms[0] : undefined;
    return [{ exactTerm, candidates: new Set(completedTerms) }];
  }
  if (exactTerms) {
    return exactTerms.map((term) => ({ exactTerm: term, candidates: new Set([term]) }));
  }
  return mergeReadings([...completions, ...findCorrections(word, spellings)]);
}

/** Joins words that the catalogue writes as one: "dead lift", or "pull d" while typing. */
function joinCompoundWords(words: string[], spellings: Spellings): string[] {
  const joinedWords: string[] = [];
  words.forEach((word, index) => {
    const compound = `${joinedWords.at(-1) ?? ''}${word}`;
    const readings =
      index === words.length - 1
        ? findCompletions(compound, spellings)
        : [spellings.get(compound) ?? []];
    if (readings.some(isSingleTerm)) joinedWords.splice(-1, 1, compound);
    else joinedWords.push(word);
  });
  return joinedWords;
}

/** Returns the terms that `words` stand for. A word that resembles no spelling is left out. */
export function resolveQueryTerms(words: string[], spellings: Spellings): QueryTerm[] {
  const joinedWords = joinCompoundWords(words, spellings);
  const queryTerms = joinedWords.flatMap((word, index) =>
    resolveWord(word, index === joinedWords.length - 1, spellings),
  );
  // "Cable Row (Cable)" names its equipment twice, which must not count double.
  return queryTerms.filter(
    ({ exactTerm }, index) =>
      !exactTerm || queryTerms.findIndex((other) => other.exactTerm === exactTerm) === index,
  );
}
