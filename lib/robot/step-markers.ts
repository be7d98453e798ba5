const STEP_MARKER = /#\s*step (\d+)\s*$/;

/** The number in the line's trailing `# step n` marker, or null. */
export function parseStepMarker(lineText: string): number | null {
  const match = STEP_MARKER.exec(lineText);
  return match ? Number(match[1]) : null;
}

/** The step that is marked on the 1-based `line` of `code`, or null. */
export function findStepOfLine(code: string, line: number): number | null {
  return parseStepMarker(code.split('\n')[line - 1] ?? '');
}

/**
 * Maps each step to its 1-based line. In edited code a copied line repeats its marker; such a
 * step maps to null, and the robot names the copy in a `LINE` report.
 */
export function mapStepsToLines(code: string): Map<number, number | null> {
  const lineByStep = new Map<number, number | null>();
  code.split('\n').forEach((lineText, index) => {
    const step = parseStepMarker(lineText);
    if (step !== null) lineByStep.set(step, lineByStep.has(step) ? null : index + 1);
  });
  return lineByStep;
}
