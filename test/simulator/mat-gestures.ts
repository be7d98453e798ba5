import { act, fireEvent, screen } from 'expo-router/testing-library';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getCellCenter, type Cell } from '@/lib/simulator/grid';
import { fitCamera, projectPoint, START_AREA } from '@/lib/simulator/viewport';
import { advanceTime } from '../render-app';

const MAT_SIZE = { width: 360, height: 300 };

/** Jest computes no layout, and the mat draws nothing until it has a size. */
export async function layOutMat() {
  const mat = screen.getByRole('img', { name: /^Play mat/ });
  fireEvent(mat, 'layout', { nativeEvent: { layout: MAT_SIZE } });
  await advanceTime();
}

/** Taps a square of a mat that has not zoomed out yet. */
export async function tapCell(cell: Cell) {
  const point = projectPoint(fitCamera(START_AREA, MAT_SIZE), getCellCenter(cell));
  act(() => fireGestureHandler(getByGestureTestId('mat-tap'), [point]));
  await advanceTime();
}
