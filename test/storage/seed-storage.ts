import type { Program } from '../../lib/program/program';
import { sortSummaries, summarizeProgram } from '../../lib/program/program-summary';
import { DEFAULT_SETTINGS, type RememberedRobot, type Settings } from '../../lib/settings/settings';
import { getProgramKey, INDEX_KEY, ROBOT_KEY, SETTINGS_KEY } from '../../lib/storage/storage-keys';
import { serializeValue } from '../../lib/storage/stored-value';

export interface StoredData {
  programs?: readonly Program[];
  robot?: RememberedRobot | null;
  settings?: Partial<Settings>;
}

/** The values, by key, that the app would have stored. Imports no React Native module. */
export function buildStoredValues({
  programs = [],
  robot,
  settings,
}: StoredData): Record<string, string> {
  const values: Record<string, string> = {};
  for (const program of programs) values[getProgramKey(program.id)] = serializeValue(program);
  if (programs.length > 0) {
    values[INDEX_KEY] = serializeValue(sortSummaries(programs.map(summarizeProgram)));
  }
  if (robot) values[ROBOT_KEY] = serializeValue(robot);
  if (settings) values[SETTINGS_KEY] = serializeValue({ ...DEFAULT_SETTINGS, ...settings });
  return values;
}
