import { STRING_PATTERN } from './tokenize-python';

/** What word processors and phone keyboards substitute, and the ASCII that Python expects. */
const REPLACEMENTS: readonly (readonly [RegExp, string])[] = [
  [/[\u2018-\u201B]/g, "'"], // Curly single quotes.
  [/[\u201C-\u201F]/g, '"'], // Curly double quotes.
  [/[\u2010-\u2015\u2212]/g, '-'], // Dashes and the minus sign.
  [/[\u00A0\u2000-\u200A\u202F\u3000]/g, ' '], // No-break and typographic spaces.
  [/[\u200B\uFEFF]/g, ''], // The zero-width space and the byte order mark.
];

const STRING_OR_NON_ASCII_PATTERN = new RegExp(`${STRING_PATTERN}|[^ -~\\n\\t]+`, 'g');
const CLOSED_STRING_PATTERN = /^(["'])[^]*\1$/;

function replaceCharacters(text: string): string {
  return REPLACEMENTS.reduce((result, [pattern, ascii]) => result.replace(pattern, ascii), text);
}

/**
 * Replaces pasted characters that Python rejects. A closed string is valid as it is, and keeps
 * its text: straightening the apostrophe in 'it’s' would end the string early.
 */
export function repairCharacters(code: string): string {
  return code
    .replace(/\r\n?|[\u2028\u2029]/g, '\n')
    .replace(STRING_OR_NON_ASCII_PATTERN, (text) =>
      CLOSED_STRING_PATTERN.test(text) ? text : replaceCharacters(text),
    );
}
