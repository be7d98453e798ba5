import { useMemo } from 'react';
import type { Program } from '@/lib/program/program';
import type { RunMarks } from '@/lib/robot/describe-run';
import type { RunState } from '@/lib/robot/run-state';
import { findStepOfLine, mapStepsToLines } from '@/lib/robot/step-markers';

/** `STEP` counts blocks and `ERR` counts lines; the markers in `code` convert between them. */
export function useRunMarks(run: RunState, code: string, source: Program['source']): RunMarks {
  const lineByStep = useMemo(() => mapStepsToLines(code), [code]);
  const { activeStep, reportedLine, failure } = run;
  const errorLine = failure?.type === 'program' ? failure.line : null;
  const hasBlocks = source === 'blocks';

  return {
    activeLine: activeStep && (lineByStep.get(activeStep) ?? reportedLine),
    errorLine,
    activePosition: hasBlocks ? activeStep : null,
    errorPosition: hasBlocks && errorLine ? findStepOfLine(code, errorLine) : null,
  };
}
