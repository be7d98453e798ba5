import type { Report } from './parse-report';

/**
 * - `requested`: the app disconnected on purpose.
 * - `link-lost`: the link dropped, or the robot stopped answering.
 * - `upload-failed`: a `PROGRAM` write failed twice, so the program never started.
 */
export type CloseReason = 'requested' | 'link-lost' | 'upload-failed';

/** What happens during one run. Its last event is `done`, `error`, `stop` or `closed`. */
export type RunEvent =
  | { type: 'upload-progress'; fraction: number }
  | { type: 'started' }
  | { type: 'stop-requested' }
  | Exclude<Report, { type: 'run' }>
  | { type: 'closed'; reason: CloseReason };
