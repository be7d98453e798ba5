import { act, screen } from 'expo-router/testing-library';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { LIST_TOP_PADDING } from '@/components/blocks/block-metrics';
import { buildProgram, type BlockSpec } from '../block-builders';
import { advanceTime, renderApp } from '../render-app';

// Jest's window has a font scale of 2.
const ROW_HEIGHT = 102;

export function renderBuilder(specs: readonly BlockSpec[], overrides = {}) {
  return renderApp({ url: '/program/program-1', programs: [buildProgram(specs, overrides)] });
}

export function getBlockButton(position: number) {
  return screen.getByRole('button', { name: new RegExp(`^Block ${position}:`) });
}

/** The label of each visible block, in order. */
export function listBlockLabels(): string[] {
  return screen
    .queryAllByRole('button', { name: /^Block \d+:/ })
    .map((button) => button.props.accessibilityLabel.match(/^Block (\d+): ([^,]+)/))
    .sort((first, second) => first[1] - second[1])
    .map((match) => match[2]);
}

function getDragHandlers() {
  return getByGestureTestId('block-drag').handlers;
}

function getRowCenterY(position: number) {
  return LIST_TOP_PADDING + (position - 0.5) * ROW_HEIGHT;
}

export async function firePan(testId: string, events: object[]) {
  act(() => fireGestureHandler(getByGestureTestId(testId), events));
  await advanceTime(300);
}

export async function dragBlock(
  fromPosition: number,
  toPosition: number,
  finalState: State = State.END,
) {
  const [fromY, toY] = [fromPosition, toPosition].map(getRowCenterY);
  await firePan('block-drag', [
    { state: State.BEGAN, y: fromY },
    { state: State.ACTIVE, y: fromY },
    { state: State.ACTIVE, y: toY, translationY: toY - fromY },
    { state: finalState, y: toY },
  ]);
}

/** Starts a drag and leaves it active, which `fireGestureHandler` cannot do. */
export async function liftBlock(position: number) {
  act(() => getDragHandlers().onStart({ y: getRowCenterY(position) }));
  await advanceTime(100);
}

export async function moveLiftedBlock(position: number) {
  act(() => getDragHandlers().onUpdate({ y: getRowCenterY(position), translationY: 100 }));
  await advanceTime(100);
}

export async function dropLiftedBlock() {
  act(() => getDragHandlers().onEnd({}, true));
  await advanceTime(100);
}

export async function swipeBlock(position: number, translationX = -600) {
  await firePan(`swipe-program-1-block-${position}`, [
    { translationX: 0 },
    { translationX },
    { state: State.END, translationX },
  ]);
}
