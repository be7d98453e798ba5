export type RemoteMode = 'rc' | 'tank';

export type Report =
  | { type: 'run'; runId: number }
  /** `step` is 0 until the program reaches its first marker. */
  | { type: 'step'; step: number }
  /** Precedes a `step` whose marker is on several lines. `line` is 1-based. */
  | { type: 'line'; line: number }
  | { type: 'loop'; step: number; iteration: number }
  | { type: 'remote'; mode: RemoteMode }
  | { type: 'print'; text: string }
  | { type: 'done' }
  /** `line` is 1-based, or 0 if the error belongs to no line. */
  | { type: 'error'; line: number; text: string }
  | { type: 'stop' };

const REPORT_FORMATS: [pattern: RegExp, createReport: (...groups: string[]) => Report][] = [
  [/^RUN (\d+)$/, (runId) => ({ type: 'run', runId: Number(runId) })],
  [/^STEP (\d+)$/, (step) => ({ type: 'step', step: Number(step) })],
  [/^LINE (\d+)$/, (line) => ({ type: 'line', line: Number(line) })],
  [
    /^LOOP (\d+) (\d+)$/,
    (step, iteration) => ({ type: 'loop', step: Number(step), iteration: Number(iteration) }),
  ],
  [/^REMOTE rc$/, () => ({ type: 'remote', mode: 'rc' })],
  [/^REMOTE tank$/, () => ({ type: 'remote', mode: 'tank' })],
  [/^PRINT(?: |$)(.*)$/s, (text) => ({ type: 'print', text })],
  [/^DONE$/, () => ({ type: 'done' })],
  [/^ERR (\d+)(?: |$)(.*)$/s, (line, text) => ({ type: 'error', line: Number(line), text })],
  [/^STOP$/, () => ({ type: 'stop' })],
];

/** Parses one line without its terminator. Returns null for an unknown or malformed line. */
export function parseReport(line: string): Report | null {
  for (const [pattern, createReport] of REPORT_FORMATS) {
    const match = pattern.exec(line);
    if (match) return createReport(...match.slice(1));
  }
  return null;
}
