import { clsx, type ClassValue } from 'clsx';
import { extendTailwindMerge } from 'tailwind-merge';

// In this project `font-bold` selects a family, so it must conflict with `font-regular`.
const mergeConflicts = extendTailwindMerge({ override: { classGroups: { 'font-weight': [] } } });

/** Joins class names; where two set the same property, the later one wins. */
export function mergeClassNames(...classNames: ClassValue[]): string {
  return mergeConflicts(clsx(classNames));
}
