import { parseStepMarker } from '../../lib/robot/step-markers';

interface MarkedLine {
  text: string;
  step: number;
  indentWidth: number;
}

function readMarkedLines(code: string): MarkedLine[] {
  return code.split('\n').flatMap((text) => {
    const step = parseStepMarker(text);
    return step === null ? [] : [{ text: text.trim(), step, indentWidth: text.search(/\S/) }];
  });
}

function* replayLines(lines: readonly MarkedLine[]): Generator<string[]> {
  let remainingLines = lines;
  for (let line = remainingLines[0]; line; line = remainingLines[0]) {
    const { text, step, indentWidth } = line;
    const nextIndex = remainingLines.findIndex(
      (other, index) => index > 0 && other.indentWidth <= indentWidth,
    );
    const bodyEndIndex = nextIndex === -1 ? remainingLines.length : nextIndex;
    const body = remainingLines.slice(1, bodyEndIndex);
    remainingLines = remainingLines.slice(bodyEndIndex);

    const repeatCount = /^for _ in range\((\d+)\):/.exec(text)?.[1];
    const iterationCount = text.startsWith('while True:') ? Infinity : Number(repeatCount ?? 1);
    for (let iteration = 1; iteration <= iterationCount; iteration++) {
      yield repeatCount ? [`STEP ${step}`, `LOOP ${step} ${iteration}`] : [`STEP ${step}`];
      yield* replayLines(body);
    }
  }
}

/**
 * Yields the reports of each step of `code`. It follows the step markers in order, repeats the
 * bodies of `for _ in range(n)` and `while True`, and ends in remote control if the program sets
 * that mode. It interprets no other Python, so every other body runs once.
 */
export function* replayProgram(code: string): Generator<string[]> {
  yield* replayLines(readMarkedLines(code));
  const remoteMode = /car\.set_mode\("(rc|tank)"\)/.exec(code)?.[1];
  yield [remoteMode ? `REMOTE ${remoteMode}` : 'DONE'];
}
