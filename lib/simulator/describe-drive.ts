import { getCard } from '../cards/deck';
import { i18n } from '../i18n/i18n';
import type { Block } from '../program/program';
import { measureDistanceCm } from './boxes';
import { getCellAt, isSameCell, START_CELL, type Cell } from './grid';
import type { TestDriveState } from './test-drive-store';

export interface DriveDescription {
  title: string;
  detail: string;
}

/** Names a cell relative to the start, such as "2 squares ahead, 1 square left". */
export function describeCell(cell: Cell): string {
  if (isSameCell(cell, START_CELL)) return i18n.t('simulator.cell.start');
  const offsets = [
    { direction: cell.row > 0 ? 'ahead' : 'behind', count: Math.abs(cell.row) },
    { direction: cell.column > 0 ? 'right' : 'left', count: Math.abs(cell.column) },
  ] as const;
  return offsets
    .filter(({ count }) => count > 0)
    .map(({ direction, count }) => i18n.t(`simulator.cell.${direction}`, { count }))
    .join(', ');
}

function getPlayingDetail(state: TestDriveState): string {
  const isBlocked =
    state.activeBlock?.cardId === 'wait_until_clear' &&
    measureDistanceCm(state.pose, state.boxes) <= state.sensorRangeCm;
  if (isBlocked) return i18n.t('simulator.status.blocked');
  return state.lightColor
    ? i18n.t('simulator.status.lightsOn', { color: i18n.t(`common.option.${state.lightColor}`) })
    : i18n.t('simulator.status.lightsOff');
}

function getDoneDetail(cell: Cell): string {
  return isSameCell(cell, START_CELL)
    ? i18n.t('simulator.status.doneAtStart')
    : i18n.t('simulator.status.doneAtCell', { cell: describeCell(cell) });
}

function describeCollision({ cardId, position }: Block): DriveDescription {
  const card = getCard(cardId);
  return {
    title: i18n.t('simulator.status.collided', { card: card.label }),
    detail:
      card.category === 'mode'
        ? i18n.t('simulator.status.collidedRemoteDetail')
        : i18n.t('simulator.status.collidedDetail', { position }),
  };
}

/** The two lines of text under the mat. */
export function describeDrive(state: TestDriveState): DriveDescription {
  const { phase, remoteMode } = state;
  const position = state.activeBlock?.position ?? 1;
  switch (phase) {
    case 'ready':
      return {
        title: i18n.t('simulator.status.ready'),
        detail: i18n.t('simulator.status.readyDetail'),
      };
    case 'playing':
      return remoteMode
        ? {
            title: i18n.t('simulator.status.remote'),
            detail: i18n.t(`simulator.status.remoteDetail.${remoteMode}`),
          }
        : {
            title: i18n.t('simulator.status.playing', { position }),
            detail: getPlayingDetail(state),
          };
    case 'paused':
      return {
        title: remoteMode
          ? i18n.t('simulator.status.pausedRemote')
          : i18n.t('simulator.status.paused', { position }),
        detail: i18n.t('simulator.status.pausedDetail'),
      };
    case 'done':
      return {
        title: i18n.t('simulator.status.done'),
        detail: getDoneDetail(getCellAt(state.pose)),
      };
    case 'collided':
      return describeCollision(state.movingBlock!);
  }
}
