import { toSearchKey } from '../../text';
import { STOP_WORDS, SYNONYMS } from './gymVocabulary';

const LOG_NOTATION = /\d+ ?[x×] ?\d+|\bwarm[- ]?ups?\b/g;
const DIGIT_BEFORE_LIMB = /\b1[- ]?(?=arm|leg)/g;
const WORD = /[\p{L}\p{N}]+/gu;

function toSingular(word: string): string {
  if (word.length < 3 || !word.endsWith('s') || word.endsWith('ss')) return word;
  if (word.endsWith('ies')) return `${word.slice(0, -3)}y`;
  return word.slice(0, /(ss|ch|sh|x)es$/.test(word) ? -2 : -1);
}

/** Returns the singular, lower-case words of `text`, without "3x5" or "warm-up". */
export function splitIntoWords(text: string): string[] {
  const words =
    toSearchKey(text)
      .replace(/'/g, '')
      .replace(LOG_NOTATION, ' ')
      .replace(DIGIT_BEFORE_LIMB, 'one ')
      .match(WORD) ?? [];
  // A stop word at the end stays, since it may be unfinished: "in" on the way to "incline".
  return words
    .map(toSingular)
    .filter((word, index) => index === words.length - 1 || !STOP_WORDS.has(word));
}

/** Returns the terms under which `word` is indexed: "db" is indexed as "dumbbell". */
export function expandSynonym(word: string): string[] {
  return SYNONYMS.get(word)?.split(' ') ?? [word];
}
