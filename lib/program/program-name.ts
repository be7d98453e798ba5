import { i18n } from '../i18n/i18n';
import { MAX_NAME_LENGTH } from './program';

export type NameError = 'empty' | 'too-long';

/** Trims `text` and turns each run of whitespace, line breaks included, into one space. */
export function normalizeName(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Counts code points, so that an emoji is one character. */
export function findNameError(text: string): NameError | null {
  const characterCount = [...normalizeName(text)].length;
  if (characterCount === 0) return 'empty';
  return characterCount > MAX_NAME_LENGTH ? 'too-long' : null;
}

function findUnusedName(
  usedNames: readonly string[],
  firstNumber: number,
  formatName: (number: number) => string,
): string {
  const usedNameSet = new Set(usedNames);
  let number = firstNumber;
  while (usedNameSet.has(formatName(number))) number += 1;
  return formatName(number);
}

export function createDefaultName(usedNames: readonly string[]): string {
  return findUnusedName(usedNames, usedNames.length + 1, (number) =>
    i18n.t('home.defaultName', { number }),
  );
}

/** "Maze" and "Maze 2" both give the first unused of "Maze 2", "Maze 3" and so on. */
export function createCopyName(name: string, usedNames: readonly string[]): string {
  const [, stem = name, nameNumber = '1'] = /^(.+) (\d{1,3})$/.exec(name) ?? [];
  return findUnusedName(usedNames, Number(nameNumber) + 1, (number) => {
    const suffix = ` ${number}`;
    const shortenedStem = [...stem].slice(0, MAX_NAME_LENGTH - suffix.length).join('');
    return shortenedStem.trimEnd() + suffix;
  });
}
