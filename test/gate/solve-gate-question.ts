export const GATE_QUESTION_PATTERN = /^(\d+) × (\d+) =$/;

/** Returns the digits that answer `questionText`, such as "17 × 8 =". */
export function solveGateQuestion(questionText: string): string {
  const [, multiplicand, multiplier] = GATE_QUESTION_PATTERN.exec(questionText) ?? [];
  return String(Number(multiplicand) * Number(multiplier));
}
