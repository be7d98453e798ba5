import { i18n } from '../i18n/i18n';
import type { ProgramIndex } from '../storage/program-repository';
import { formatLastEdited } from './format-last-edited';
import type { ProgramSummary } from './program-summary';

export type ProgramListItem = { id: string; name: string } & (
  { isUnreadable: false; summary: ProgramSummary } | { isUnreadable: true }
);

/** One item for each stored program: the last edited first, and those with no summary last. */
export function listPrograms({ summaries, unreadableIds }: ProgramIndex): ProgramListItem[] {
  const indexedItems = summaries.map((summary): ProgramListItem => {
    const { id, name } = summary;
    return unreadableIds.includes(id)
      ? { id, name, isUnreadable: true }
      : { id, name, isUnreadable: false, summary };
  });
  const unindexedItems = unreadableIds
    .filter((id) => !summaries.some((summary) => summary.id === id))
    .map((id): ProgramListItem => ({
      id,
      name: i18n.t('home.unreadable.name'),
      isUnreadable: true,
    }));
  return [...indexedItems, ...unindexedItems];
}

/** The line under a program's name, such as "8 blocks · Yesterday". */
export function formatProgramDetails(item: ProgramListItem, now: Date): string {
  if (item.isUnreadable) return i18n.t('home.unreadable.status');
  const { source, blockCount, updatedAt } = item.summary;
  return i18n.t('home.details', {
    content:
      source === 'code'
        ? i18n.t('home.editedCode')
        : i18n.t('common.blockCount', { count: blockCount }),
    lastEdited: formatLastEdited(updatedAt, now),
  });
}
