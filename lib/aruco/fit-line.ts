/** Where a probe met a side: `position` along it (0 to 1) and `offset` outward, in pixels. */
export interface Crossing {
  position: number;
  offset: number;
}

/** The offsets of a line at the positions 0 and 1. */
interface Line {
  startOffset: number;
  endOffset: number;
}

/** Of the six on a side. With three, the curves of printed letters pass as straight. */
const MIN_CROSSING_COUNT = 4;

function fitLeastSquares(crossings: Crossing[]): Line {
  'worklet';
  const count = crossings.length;
  let positionSum = 0;
  let offsetSum = 0;
  let squareSum = 0;
  let productSum = 0;
  for (let index = 0; index < count; index++) {
    const { position, offset } = crossings[index]!;
    positionSum += position;
    offsetSum += offset;
    squareSum += position * position;
    productSum += position * offset;
  }
  const slope =
    (count * productSum - positionSum * offsetSum) /
    (count * squareSum - positionSum * positionSum);
  const startOffset = (offsetSum - slope * positionSum) / count;
  return { startOffset, endOffset: startOffset + slope };
}

/** Removes the worst of `crossings` until a line passes within `tolerance` pixels of the rest. */
export function fitLine(crossings: Crossing[], tolerance: number): Line | null {
  'worklet';
  while (crossings.length >= MIN_CROSSING_COUNT) {
    const line = fitLeastSquares(crossings);
    const { startOffset, endOffset } = line;
    let maxResidual = tolerance;
    let worstIndex = -1;
    for (let index = 0; index < crossings.length; index++) {
      const { position, offset } = crossings[index]!;
      const residual = Math.abs(startOffset + (endOffset - startOffset) * position - offset);
      if (residual > maxResidual) {
        maxResidual = residual;
        worstIndex = index;
      }
    }
    if (worstIndex === -1) return line;
    crossings.splice(worstIndex, 1);
  }
  return null;
}
