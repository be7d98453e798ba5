import fc from 'fast-check';
import type { CardDef } from '@/lib/cards/card-def';
import { CARDS, getCard } from '@/lib/cards/deck';
import type { BlockSpec } from '../block-builders';
import { simulateCards } from './simulate-cards';

type Ranges = Record<string, { min: number; max: number }>;

// Slower speeds and more repeats only make a program longer, in simulated time or in steps.
const WIDE_RANGES: Ranges = { speed: { min: 20, max: 100 }, repeatCount: { min: 1, max: 4 } };
// A body that runs many times gets short actions, which keeps its simulation quick.
const NARROW_RANGES: Ranges = {
  ...WIDE_RANGES,
  distance: { min: 1, max: 25 },
  radius: { min: 1, max: 25 },
  angle: { min: 1, max: 140 },
  durationSeconds: { min: 0.1, max: 1 },
  turnCount: { min: 1, max: 1 },
  blinkCount: { min: 1, max: 2 },
};
const MAX_DEPTH = 3;
const MAX_REPEAT_COUNT = 20;

const SIMPLE_CARDS = CARDS.filter(
  (card) =>
    card.category !== 'mode' && card.id !== 'start' && !card.opensBlock && !card.closesBlock,
);

function createCardArbitrary(card: CardDef, ranges: Ranges): fc.Arbitrary<BlockSpec> {
  const paramEntries = card.params.map((param) => {
    if ('options' in param) return [param.key, fc.constantFrom(...param.options)];
    const { min, max } = ranges[param.key] ?? param;
    const stepsPerUnit = param.type === 'float' ? 10 : 1;
    const steps = fc.integer({ min: min * stepsPerUnit, max: max * stepsPerUnit });
    return [param.key, steps.map((stepCount) => stepCount / stepsPerUnit)];
  });
  return fc.tuple(fc.constant(card.id), fc.record(Object.fromEntries(paramEntries)));
}

function createBodyArbitrary(ranges: Ranges, depth = 0): fc.Arbitrary<BlockSpec[]> {
  const createChoice = (cards: CardDef[]) =>
    fc.oneof(...cards.map((card) => createCardArbitrary(card, ranges)));
  const simpleCard = createChoice(SIMPLE_CARDS);
  if (depth === MAX_DEPTH) return fc.array(simpleCard, { maxLength: 3 });

  const body = createBodyArbitrary(ranges, depth + 1);
  const condition = createChoice([getCard('if_obstacle'), getCard('if_clear')]);
  const statement = fc.oneof(
    { weight: 6, arbitrary: simpleCard.map((spec) => [spec]) },
    // A Movement card ends Go, so without this few programs would drive during other cards.
    simpleCard.map((spec) => ['go', spec]),
    fc
      .tuple(createCardArbitrary(getCard('repeat'), ranges), body)
      .map(([opener, specs]) => [opener, ...specs, 'end']),
    fc.tuple(condition, body).map(([opener, specs]) => [opener, ...specs, 'end']),
    fc
      .tuple(condition, body, body)
      .map(([opener, specs, elseSpecs]) => [opener, ...specs, 'else', ...elseSpecs, 'end']),
  );
  const length = depth === 0 ? { minLength: 4, maxLength: 12 } : { maxLength: 4 };
  return fc.array(statement, length).map((statements) => statements.flat());
}

const mode = fc.subarray(['grid_mode', 'patrol', 'dash', 'careful_mode', 'quiet_mode'], {
  maxLength: 1,
});

/** Appends a Repeat of `body` with the most iterations that `maxStepCount` allows, or one. */
function appendRepeat(specs: BlockSpec[], body: BlockSpec[], maxStepCount: number): BlockSpec[] {
  const spareStepCount = maxStepCount - simulateCards(specs).steps.length;
  // `simulateCards` adds the steps of Start and End, and an iteration adds the step of Repeat.
  const iterationStepCount = simulateCards(body).steps.length - 2 + 1;
  const iterationCount = Math.floor(spareStepCount / iterationStepCount);
  const repeatCount = Math.max(1, Math.min(MAX_REPEAT_COUNT, iterationCount));
  return [...specs, ['repeat', { repeatCount }], ...body, 'end'];
}

/**
 * The blocks between Start and End of a valid program that terminates on an empty mat, most often
 * after a little under `targetStepCount` steps.
 */
export function createProgramArbitrary(targetStepCount: number): fc.Arbitrary<BlockSpec[]> {
  return fc
    .tuple(mode, createBodyArbitrary(WIDE_RANGES, 1), createBodyArbitrary(NARROW_RANGES))
    .map(([modeSpecs, specs, body]) =>
      appendRepeat([...modeSpecs, ...specs], body, targetStepCount),
    );
}
