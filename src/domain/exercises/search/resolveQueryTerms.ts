import type { SearchIndex } from './buildSearchIndex';

/** A shorter word is neither completed nor corrected, unless it is the one being typed. */
const MIN_INEXACT_LENGTH = 3;
const UNFINISHED_WORD_FACTOR = 0.9;
const ABBREVIATION_OR_TYPO_FACTOR = 0.7;

type Spellings = SearchIndex['spellings'];

/** One word of a query, as the index terms that it may stand for. */
export type QueryTerm = {
  /** The candidate that the word spells in full, if any. */
  exactTerm?: string;
  /** Each candidate's match factor: the share of the term's weight that it earns. */
  candidates: Map<string, number>;
};

function createQueryTerm(terms: string[], factor: number, exactTerm?: string): QueryTerm {
  const candidates = new Map(terms.map((term) => [term, term === exactTerm ? 1 : factor]));
  return { exactTerm, candidates };
}

function isSingleTerm(terms: string[] | undefined): terms is [string] {
  return terms?.length === 1;
}

function findCompletions(prefix: string, spellings: Spellings): string[][] {
  return [...spellings.atPrefix(prefix).values()];
}

/** Completes through a synonym only as a last resort: "pre" is "press" before "pressdown". */
function selectCompletedTerms(word: string, completions: string[][], exactTerm?: string): string[] {
  const terms = completions.filter(isSingleTerm).flat();
  const directTerms = terms.filter((term) => term === exactTerm || term.startsWith(word));
  return directTerms.length > 0 ? directTerms : terms;
}

function listTranspositions(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, index) =>
      word.slice(0, index) + word.charAt(index + 1) + word.charAt(index) + word.slice(index + 2),
  );
}

function findCorrections(word: string, spellings: Spellings): string[][] {
  if (word.length < MIN_INEXACT_LENGTH) return [];
  // fuzzyGet counts a transposition as two edits. "prses" has lost its last s as a plural.
  const transposed = [word, `${word}s`]
    .flatMap(listTranspositions)
    .map((spelling) => spellings.get(spelling))
    .filter((terms) => terms !== undefined);
  if (transposed.length > 0) return transposed;
  return Array.from(spellings.fuzzyGet(word, 1).values(), ([terms]) => terms);
}

/** Merges the shortest of `termLists` by index: "leg press" or "leg curl" gives two terms. */
function mergeTermLists(termLists: string[][]): QueryTerm[] {
  if (termLists.length === 0) return [];
  const length = Math.min(...termLists.map((terms) => terms.length));
  const shortestLists = termLists.filter((terms) => terms.length === length);
  return Array.from({ length }, (_, index) =>
    createQueryTerm(
      shortestLists.flatMap((terms) => terms.slice(index, index + 1)),
      ABBREVIATION_OR_TYPO_FACTOR,
    ),
  );
}

function resolveWord(word: string, isLastWord: boolean, spellings: Spellings): QueryTerm[] {
  const exactTerms = spellings.get(word);
  const mayBePrefix = isLastWord || word.length >= MIN_INEXACT_LENGTH;
  const completions = mayBePrefix ? findCompletions(word, spellings) : [];

  const exactTerm = isSingleTerm(exactTerms) ? exactTerms[0] : undefined;
  const completedTerms = selectCompletedTerms(word, completions, exactTerm);
  if (completedTerms.length > 0) {
    const factor = isLastWord ? UNFINISHED_WORD_FACTOR : ABBREVIATION_OR_TYPO_FACTOR;
    return [createQueryTerm(completedTerms, factor, exactTerm)];
  }
  if (exactTerms) return exactTerms.map((term) => createQueryTerm([term], 1, term));
  return mergeTermLists([...completions, ...findCorrections(word, spellings)]);
}

/** True for "pull d", but not for "back w", which starts "back widow" as well as "backward". */
function isUnfinishedCompound(previousWord: string, word: string, spellings: Spellings): boolean {
  const completions = findCompletions(previousWord + word, spellings);
  return completions.some(isSingleTerm) && !completions.some(([term]) => term === previousWord);
}

/** Joins words that the catalogue writes as one, such as "dead lift". */
function joinCompoundWords(words: string[], spellings: Spellings): string[] {
  const joinedWords: string[] = [];
  words.forEach((word, index) => {
    const previousWord = joinedWords.at(-1);
    const isCompound =
      previousWord !== undefined &&
      (isSingleTerm(spellings.get(previousWord + word)) ||
        (index === words.length - 1 && isUnfinishedCompound(previousWord, word, spellings)));
    if (isCompound) joinedWords.splice(-1, 1, previousWord + word);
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
