import type { CardDef } from './card-def';
import { CARDS } from './deck';
import { getPhoneticKey, MAX_QUERY_LENGTH, removeStopWords, splitWords } from './search-text';
import { createWordMatcher, type WordMatches } from './search-vocabulary';

const TERM_WEIGHTS = { label: 0.6, alias: 0.4, category: 0.35 };
/** Results that score below this share of the best score are dropped. */
const MIN_RELATIVE_SCORE = 0.55;
/** Bounds the work of one search. */
const MAX_QUERY_WORD_COUNT = 6;

/** One label, alias or category of a card. */
interface Term {
  words: string[];
  weight: number;
}

interface IndexedCard {
  card: CardDef;
  terms: Term[];
  /** The distinct words of `terms`. */
  words: string[];
}

function createTerm(text: string, weight: number): Term {
  return { words: removeStopWords(splitWords(text)), weight };
}

const INDEXED_CARDS: IndexedCard[] = CARDS.map((card) => {
  const terms = [
    createTerm(card.label, TERM_WEIGHTS.label),
    ...card.aliases.map((alias) => createTerm(alias, TERM_WEIGHTS.alias)),
    createTerm(card.category, TERM_WEIGHTS.category),
  ];
  return { card, terms, words: [...new Set(terms.flatMap((term) => term.words))] };
});

const matchWord = createWordMatcher([...new Set(INDEXED_CARDS.flatMap(({ words }) => words))]);

/** Ignores spelling and spaces, which children omit and dictation inserts. */
function getLabelKey(text: string): string {
  return getPhoneticKey(splitWords(text).join(''));
}

const CARD_BY_LABEL_KEY = new Map(CARDS.map((card) => [getLabelKey(card.label), card]));

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/**
 * Adds two measures: how much of the query the card's words explain, and how completely the query
 * covers one of its terms. The second ranks Brake ("stop") above Repeat Forever ("never stop").
 */
function scoreCard({ terms, words }: IndexedCard, wordMatches: WordMatches[]): number {
  const queryCoverage = sumValues(
    wordMatches.map((matches) => Math.max(...words.map((word) => matches.get(word) ?? 0))),
  );
  if (queryCoverage === 0) return 0;
  const getSimilarity = (word: string): number =>
    Math.max(...wordMatches.map((matches) => matches.get(word) ?? 0));
  const termCoverages = terms.map(
    (term) => (term.weight * sumValues(term.words.map(getSimilarity))) / term.words.length,
  );
  return queryCoverage + Math.max(...termCoverages);
}

/** Ranks the cards by label, aliases and category, best first. A blank `query` returns all. */
export function searchCards(query: string): CardDef[] {
  const text = query.trim().slice(0, MAX_QUERY_LENGTH);
  if (text === '') return [...CARDS];

  const namedCard = CARD_BY_LABEL_KEY.get(getLabelKey(text));
  const words = [...new Set(removeStopWords(splitWords(text)))];
  const wordMatches = words.slice(0, MAX_QUERY_WORD_COUNT).map(matchWord);
  const results = INDEXED_CARDS.map((entry) => ({
    card: entry.card,
    score: scoreCard(entry, wordMatches),
  }));
  results.sort((first, second) => second.score - first.score);

  const minScore = (results[0]?.score ?? 0) * MIN_RELATIVE_SCORE;
  const cards = results
    .filter(({ card, score }) => score > minScore && card !== namedCard)
    .map(({ card }) => card);
  return namedCard ? [namedCard, ...cards] : cards;
}
