import Fuse from 'fuse.js';
import { getPhoneticKey, isInflectionOf } from './search-text';

const SIMILARITY = { exact: 1, inflected: 0.9, prefix: 0.85, misspelled: 0.8 };
/** The largest share of wrong characters, in a weighted mean of a word's spelling and its sound. */
const MAX_ERROR_RATIO = 1 / 3;
/** A child spells by ear, so an error in the sound counts for more than one in the spelling. */
const SOUND_WEIGHT = 0.6;
/** Fuse counts two swapped letters as two errors, which is too many for a short word. */
const TRANSPOSITION_ERROR_RATIO = 0.1;
const MIN_MISSPELLING_LENGTH = 3;
const MAX_SHORT_WORD_LENGTH = 3;
const MAX_LENGTH_DIFFERENCE = 2;

const FUSE_OPTIONS = {
  threshold: 0.5,
  includeScore: true,
  ignoreLocation: true,
  ignoreFieldNorm: true,
};

interface WordForms {
  spelling: string;
  sound: string;
  sortedLetters: string;
}

/** The similarity, in (0, 1], of each vocabulary word that resembles one query word. */
export type WordMatches = Map<string, number>;

function getWordForms(spelling: string): WordForms {
  return {
    spelling,
    sound: getPhoneticKey(spelling),
    sortedLetters: [...spelling].sort().join(''),
  };
}

/** A cheap filter that spares Fuse most of the vocabulary and keeps unrelated words out. */
function isCandidate(word: WordForms, query: WordForms): boolean {
  const hasSameStart = word.sound[0] === query.sound[0] || word.spelling[0] === query.spelling[0];
  const hasSameRest = word.spelling.endsWith(query.spelling.slice(1));
  const lengthDifference = Math.abs(word.sound.length - query.sound.length);
  return (hasSameStart || hasSameRest) && lengthDifference <= MAX_LENGTH_DIFFERENCE;
}

/** A short word with a wrong consonant is usually another word: "cat" is not the alias "mat". */
function isDifferentShortWord(word: WordForms, query: WordForms): boolean {
  if (query.spelling.length > MAX_SHORT_WORD_LENGTH) return false;
  return [...query.sound].some((letter) => !`aeiou${word.sound}`.includes(letter));
}

/** Returns the share of wrong characters in `pattern` for each of `texts`, by index. */
function getErrorRatios(pattern: string, texts: string[]): Map<number, number | undefined> {
  // Fuse matches substrings. The delimiters make it count a partial word as an error.
  const fuse = new Fuse(
    texts.map((text) => `<${text}>`),
    FUSE_OPTIONS,
  );
  return new Map(fuse.search(`<${pattern}>`).map(({ refIndex, score }) => [refIndex, score]));
}

function matchMisspelling(query: WordForms, vocabulary: readonly WordForms[]): WordMatches {
  const candidates = vocabulary.filter(
    (word) => isCandidate(word, query) && !isDifferentShortWord(word, query),
  );
  const spellingErrors = getErrorRatios(
    query.spelling,
    candidates.map((word) => word.spelling),
  );
  const soundErrors = getErrorRatios(
    query.sound,
    candidates.map((word) => word.sound),
  );

  const matches: WordMatches = new Map();
  candidates.forEach((word, index) => {
    const isTransposition = word.sortedLetters === query.sortedLetters;
    const errorRatio = isTransposition
      ? TRANSPOSITION_ERROR_RATIO
      : (1 - SOUND_WEIGHT) * (spellingErrors.get(index) ?? 1) +
        SOUND_WEIGHT * (soundErrors.get(index) ?? 1);
    if (errorRatio > MAX_ERROR_RATIO) return;
    matches.set(word.spelling, SIMILARITY.misspelled * (1 - errorRatio));
  });
  return matches;
}

export function createWordMatcher(words: readonly string[]): (queryWord: string) => WordMatches {
  const vocabulary = words.map(getWordForms);

  return (queryWord) => {
    const isKnown = words.includes(queryWord);
    const matches =
      !isKnown && queryWord.length >= MIN_MISSPELLING_LENGTH
        ? matchMisspelling(getWordForms(queryWord), vocabulary)
        : new Map<string, number>();
    for (const word of words) {
      if (word === queryWord) matches.set(word, SIMILARITY.exact);
      else if (word.startsWith(queryWord)) matches.set(word, SIMILARITY.prefix);
      else if (!isKnown && isInflectionOf(queryWord, word)) matches.set(word, SIMILARITY.inflected);
    }
    return matches;
  };
}
