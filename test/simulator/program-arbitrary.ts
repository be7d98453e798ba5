import fc from 'fast-check';
import type { CardDef } from '@/lib/cards/card-def';
import { CARDS, getCard } from '@/lib/cards/deck';
import type { BlockSpec } from '../block-builders';

// Slower speeds and more repeats only make a program longer, in simulated time or in steps.
const NARROWED_RANGES = { speed: { min: 20, max: 100 }, repeatCount: { min: 1, max: 4 } };
const MAX_DEPTH = 3;

function createCardArbitrary(card: CardDef): fc.Arbitrary<BlockSpec> {
  const paramEntries = card.params.map((param) => {
    if ('options' in param) return [param.key, fc.constantFrom(...param.options)];
    const { min, max } = NARROWED_RANGES[param.key] ?? param;
    const stepsPerUnit = param.type === 'float' ? 10 : 1;
    const steps = fc.integer({ min: min * stepsPerUnit, max: max * stepsPerUnit });
    return [param.key, steps.map((stepCount) => stepCount / stepsPerUnit)];
  });
  return fc.tuple(fc.constant(card.id), fc.record(Object.fromEntries(paramEntries)));
}

const simpleCard = fc.oneof(
  ...CARDS.filter((card) => card.category !== 'mode' && !card.opensBlock && !card.closesBlock)
    .filter((card) => card.id !== 'start')
    .map(createCardArbitrary),
);

function createBodyArbitrary(depth: number): fc.Arbitrary<BlockSpec[]> {
  if (depth === MAX_DEPTH) return fc.array(simpleCard, { maxLength: 3 });
  const body = createBodyArbitrary(depth + 1);
  const condition = fc.oneof(
    ...['if_obstacle', 'if_clear'].map((cardId) => createCardArbitrary(getCard(cardId))),
  );
  const statement = fc.oneof(
    { weight: 6, arbitrary: simpleCard.map((spec) => [spec]) },
    // A Movement card ends Go, so without this few programs would drive during other cards.
    simpleCard.map((spec) => ['go', spec]),
    fc
      .tuple(createCardArbitrary(getCard('repeat')), body)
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

/** The blocks between Start and End of a valid program that terminates on an empty mat. */
export const terminatingProgram: fc.Arbitrary<BlockSpec[]> = fc
  .tuple(mode, createBodyArbitrary(0))
  .map(([modeSpecs, specs]) => [...modeSpecs, ...specs]);
