import type { Cell } from '@/lib/simulator/grid';
import { createSimulation, type SimulationEvent } from '@/lib/simulator/simulation';
import { buildBlocks, type BlockSpec } from '../block-builders';

const ONE_DAY_US = 86_400_000_000;

/** Simulates `specs` between a Start and an End card, to the end or for `durationUs`. */
export function simulateCards(
  specs: readonly BlockSpec[],
  boxes: Cell[] = [],
  durationUs = ONE_DAY_US,
) {
  const simulation = createSimulation(buildBlocks(['start', ...specs, 'end']));
  const events = simulation.advanceTime(durationUs, boxes);
  return { ...simulation.getSnapshot(), events, steps: listSteps(events) };
}

export function listSteps(events: readonly SimulationEvent[]) {
  return events.flatMap((event) => (event.type === 'step' ? [event.step] : []));
}
