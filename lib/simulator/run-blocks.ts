import { getCard } from '../cards/deck';
import { clampParams, type ParamValues } from '../cards/params';
import { analyzeStructure, type BlockNode } from '../program/analyze-structure';
import type { Block } from '../program/program';
import type { Car, Routine } from './car';
import { detectObstacle, waitUs } from './drivetrain';
import { runStatement } from './run-statement';

const MIN_STEP_INTERVAL_US = 50_000;

interface Statement {
  step: number;
  cardId: string;
  params: ParamValues;
  body: Statement[];
  elseBranch: { step: number; body: Statement[] } | null;
}

/** Builds the syntax tree of the nodes from `startIndex` up to, but not including, `endIndex`. */
function parseStatements(nodes: BlockNode[], startIndex: number, endIndex: number): Statement[] {
  const statements: Statement[] = [];
  for (let index = startIndex; index < endIndex;) {
    const { block, elseIndex, closerIndex } = nodes[index]!;
    const lastIndex = closerIndex ?? index;
    statements.push({
      step: index + 1,
      cardId: block.cardId,
      params: clampParams(getCard(block.cardId), block.params),
      body: parseStatements(nodes, index + 1, elseIndex ?? lastIndex),
      elseBranch:
        elseIndex === null
          ? null
          : { step: elseIndex + 1, body: parseStatements(nodes, elseIndex + 1, lastIndex) },
    });
    index = lastIndex + 1;
  }
  return statements;
}

/** Paces steps as the firmware does, which also makes every loop iteration take time. */
function* enterStep(car: Car, step: number, iteration?: number): Routine {
  const elapsedUs = car.timeUs - car.lastStepTimeUs;
  if (elapsedUs < MIN_STEP_INTERVAL_US) yield* waitUs(car, MIN_STEP_INTERVAL_US - elapsedUs);
  car.lastStepTimeUs = car.timeUs;
  yield { type: 'step', step, iteration };
}

function* evaluateCondition(car: Car, { step, cardId, params }: Statement): Routine<boolean> {
  yield* enterStep(car, step);
  if (cardId === 'repeat_forever') return true;
  const hasObstacle = detectObstacle(car, Number(params.distance));
  return cardId === 'if_obstacle' ? hasObstacle : !hasObstacle;
}

function* runStatements(car: Car, statements: readonly Statement[]): Routine {
  for (const statement of statements) {
    const { step, cardId, params, body, elseBranch } = statement;
    switch (cardId) {
      case 'repeat':
        for (let iteration = 1; iteration <= Number(params.repeatCount); iteration++) {
          yield* enterStep(car, step, iteration);
          yield* runStatements(car, body);
        }
        break;
      case 'repeat_forever':
      case 'repeat_until_obstacle':
        while (yield* evaluateCondition(car, statement)) yield* runStatements(car, body);
        break;
      case 'if_obstacle':
      case 'if_clear':
        if (yield* evaluateCondition(car, statement)) {
          yield* runStatements(car, body);
        } else if (elseBranch) {
          yield* enterStep(car, elseBranch.step);
          yield* runStatements(car, elseBranch.body);
        }
        break;
      default:
        yield* enterStep(car, step);
        yield* runStatement(car, cardId, params);
    }
  }
}

/** Runs a valid program lazily. Memory depends on the nesting depth, not on the iterations. */
export function runBlocks(car: Car, blocks: readonly Block[]): Routine {
  return runStatements(car, parseStatements(analyzeStructure(blocks), 0, blocks.length));
}
