import { i18n } from '../i18n/i18n';
import type { RunState } from './run-state';

/** Where the run is in the program's code and blocks. All values are 1-based. */
export interface RunMarks {
  activeLine: number | null;
  errorLine: number | null;
  /** Always null for edited code, whose markers no longer refer to blocks. */
  activePosition: number | null;
  errorPosition: number | null;
}

export interface RunOutcome {
  phase: 'done' | 'stopped' | 'error';
  title: string;
  message: string | null;
  /** The robot's own text for an error in the program. */
  errorText: string | null;
}

/** Returns null unless the run is active. */
export function describeRunProgress(run: RunState, marks: RunMarks): string | null {
  if (run.phase === 'sending' || run.phase === 'stopping') return i18n.t(`run.${run.phase}`);
  if (run.phase !== 'running') return null;
  if (run.remoteMode) return i18n.t('run.remote.title');
  if (marks.activePosition) return i18n.t('run.runningStep', { step: marks.activePosition });
  if (marks.activeLine) return i18n.t('run.runningLine', { line: marks.activeLine });
  return i18n.t('run.running');
}

/** Returns null unless the run has ended. */
export function describeRunOutcome(
  { phase, failure }: RunState,
  marks: RunMarks,
): RunOutcome | null {
  if (phase === 'done' || phase === 'stopped') {
    const message = i18n.t(`run.outcome.${phase}Message`);
    return { phase, title: i18n.t(`run.outcome.${phase}`), message, errorText: null };
  }
  if (!failure) return null;

  const { errorLine: line, errorPosition: position } = marks;
  const title = line ? i18n.t('run.outcome.errorOnLine', { line }) : i18n.t('run.outcome.error');
  if (failure.type !== 'program') {
    const message = i18n.t(`run.outcome.${failure.type}`);
    return { phase: 'error', title, message, errorText: null };
  }
  const message = position ? i18n.t('run.outcome.blockMessage', { position }) : null;
  return { phase: 'error', title, message, errorText: failure.text };
}
