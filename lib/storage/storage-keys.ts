export const INDEX_KEY = 'programs';
export const ROBOT_KEY = 'robot';
export const SETTINGS_KEY = 'settings';

const PROGRAM_KEY_PREFIX = 'blocks:';

export function getProgramKey(programId: string): string {
  return PROGRAM_KEY_PREFIX + programId;
}

export function isProgramKey(key: string): boolean {
  return key.startsWith(PROGRAM_KEY_PREFIX);
}

export function getProgramId(programKey: string): string {
  return programKey.slice(PROGRAM_KEY_PREFIX.length);
}
