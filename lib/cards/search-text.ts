/** The longest label has 21 characters; the rest allows for a dictated sentence. */
export const MAX_QUERY_LENGTH = 100;

/** Words of a dictated sentence that say nothing about which card is meant. */
const STOP_WORDS = new Set(
  `a an and are be can car card cards centimeters centimetres cm could degrees do find for get give
  how i in is it let lets like little make me my need now please robot s show some that the then
  this to want what where with would you your`.split(/\s+/),
);

/** Applied in order. Each maps several spellings of one English sound to the same letters. */
const PHONETIC_RULES: readonly (readonly [RegExp, string])[] = [
  [/[ae]igh/g, 'a'],
  [/igh/g, 'i'],
  [/[ts]ion|sh[aeu]n$/g, 'shn'],
  [/ph/g, 'f'],
  [/wh/g, 'w'],
  [/^wr/, 'r'],
  [/qu/g, 'kw'],
  [/x/g, 'ks'],
  [/c(?=[eiy])|z/g, 's'],
  [/c(?!h)|q/g, 'k'],
  [/(?<=[aeiouy].*[^aeiouy])e(?=s?$)/, ''],
  [/[eiu]r(?![aeiouy])/g, 'u'],
  [/(?<=[ao])u?r(?![aeiouy])/g, ''],
  [/e[ae]|ie/g, 'e'],
  [/[ae][iy]/g, 'a'],
  [/o[au]|ow(?![aeiou])/g, 'o'],
  [/y/g, 'i'],
  [/(.)\1+/g, '$1'],
];

/** Returns the lower-case words of `text`, without accents, digits or punctuation. */
export function splitWords(text: string): string[] {
  const unaccentedText = text.normalize('NFKD').replace(/[\u0300-\u036f]/g, '');
  return unaccentedText.toLowerCase().match(/[a-z]+/g) ?? [];
}

/** Keeps `words` whole if all are stop words, because "for" is also the start of "forward". */
export function removeStopWords(words: string[]): string[] {
  const contentWords = words.filter((word) => !STOP_WORDS.has(word));
  return contentWords.length > 0 ? contentWords : words;
}

/** True for `baseWord` with -s, -ed or -ing, as in "beeps", "spinning" and "dancing". */
export function isInflectionOf(word: string, baseWord: string): boolean {
  const stem = baseWord.endsWith('e') ? baseWord.slice(0, -1) : baseWord;
  return word.startsWith(stem) && /^(.?(ed|ing)|e?s)$/.test(word.slice(stem.length));
}

/** Respells `word` by its sound, so that "lites" and "lights" both become "lits". */
export function getPhoneticKey(word: string): string {
  return PHONETIC_RULES.reduce((key, [pattern, sound]) => key.replace(pattern, sound), word);
}
