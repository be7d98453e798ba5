import type { BlockView } from './describe-block';

/** Where a run or a Test drive is. Positions are 1-based. */
export interface RunProgress {
  activePosition?: number | null;
  errorPosition?: number | null;
  /** The latest iteration of each Repeat, by position. It is shown until the run ends. */
  loopIterations?: Readonly<Record<number, number>>;
}

export function getRunMarks(
  position: number,
  { activePosition, errorPosition, loopIterations }: RunProgress,
): Pick<BlockView, 'mark' | 'loopIteration'> {
  const loopIteration = activePosition || errorPosition ? loopIterations?.[position] : undefined;
  if (position === errorPosition) return { mark: 'error', loopIteration };
  return { mark: position === activePosition ? 'active' : undefined, loopIteration };
}
