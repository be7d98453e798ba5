import type { CardDef } from '../cards/card-def';
import { findCard } from '../cards/deck';
import { clampParams, type ParamValues } from '../cards/params';
import { analyzeStructure } from '../program/analyze-structure';
import type { Block } from '../program/program';

export const INDENT = '    ';

/** Fills the card's template. Only a clamped number or a listed option can reach the code. */
export function fillPythonTemplate(card: CardDef, values?: ParamValues): string {
  if (card.params.length === 0) return card.pythonTemplate;
  const clampedValues = clampParams(card, values);
  return card.pythonTemplate.replace(/\{(\w+)\}/g, (_, key: string) => String(clampedValues[key]));
}

/** Generates Python for any block list, valid or not. The result depends only on `blocks`. */
export function generatePython(blocks: readonly Block[]): string {
  const statements = analyzeStructure(blocks).flatMap(({ block, role, depth }, index) => {
    const card = findCard(block.cardId);
    if (!card || role === 'closer') return [];
    const text = `${fillPythonTemplate(card, block.params)}  # step ${index + 1}`;
    return [{ text, depth, opensBody: card.opensBlock }];
  });

  const lines = statements.map(({ text, depth, opensBody }, index) => {
    const line = `${INDENT.repeat(depth)}${text}\n`;
    const nextDepth = statements[index + 1]?.depth ?? 0;
    const hasEmptyBody = opensBody && nextDepth <= depth;
    return hasEmptyBody ? `${line}${INDENT.repeat(depth + 1)}pass\n` : line;
  });

  return `import car\n\n${lines.join('')}`;
}
