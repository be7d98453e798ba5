/** A multiplication beyond the times tables: 13 to 19, by 6 to 9. */
interface GateQuestion {
  multiplicand: number;
  multiplier: number;
}

/** The largest product, 19 x 9, has three digits. */
export const MAX_ANSWER_LENGTH = 3;

const QUESTIONS: readonly GateQuestion[] = [13, 14, 15, 16, 17, 18, 19].flatMap((multiplicand) =>
  [6, 7, 8, 9].map((multiplier) => ({ multiplicand, multiplier })),
);

export function getProduct({ multiplicand, multiplier }: GateQuestion): number {
  return multiplicand * multiplier;
}

/** Returns a random question whose product differs from that of `previousQuestion`. */
export function createGateQuestion(previousQuestion?: GateQuestion): GateQuestion {
  const previousProduct = previousQuestion && getProduct(previousQuestion);
  const candidates = QUESTIONS.filter((question) => getProduct(question) !== previousProduct);
  return candidates[Math.floor(Math.random() * candidates.length)] as GateQuestion;
}
