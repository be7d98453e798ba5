import { createBlock, type BlockDraft } from '../program/create-block';

/** Returns a lookup of the longest common subsequence length of two suffixes, by start indices. */
function measureCommonSubsequences(
  first: readonly string[],
  second: readonly string[],
): (firstIndex: number, secondIndex: number) => number {
  const columnCount = second.length + 1;
  const lengths = new Uint16Array((first.length + 1) * columnCount);
  const getLength = (row: number, column: number): number =>
    lengths[row * columnCount + column] ?? 0;

  for (let row = first.length - 1; row >= 0; row--) {
    for (let column = second.length - 1; column >= 0; column--) {
      lengths[row * columnCount + column] =
        first[row] === second[column]
          ? getLength(row + 1, column + 1) + 1
          : Math.max(getLength(row + 1, column), getLength(row, column + 1));
    }
  }
  return getLength;
}

/**
 * Returns one block per entry of `cardIds`. Cards that are still in the same order as in `blocks`
 * (their longest common subsequence) keep their block and its parameters; the others get defaults.
 */
export function mergeRow(blocks: readonly BlockDraft[], cardIds: readonly string[]): BlockDraft[] {
  const getLength = measureCommonSubsequences(
    blocks.map((block) => block.cardId),
    cardIds,
  );

  let blockIndex = 0;
  return cardIds.map((cardId, cardIndex) => {
    const isRemoved = (index: number): boolean =>
      blocks[index]?.cardId !== cardId &&
      getLength(index + 1, cardIndex) > getLength(index, cardIndex + 1);
    while (isRemoved(blockIndex)) blockIndex += 1;

    const block = blocks[blockIndex];
    if (block?.cardId !== cardId) return createBlock(cardId);
    blockIndex += 1;
    return block;
  });
}
