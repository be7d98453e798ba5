import { Gesture, type PanGesture } from 'react-native-gesture-handler';

/** Reports the finger's position in the view, from the first touch until it lifts. */
export function createPointGesture(
  testId: string,
  onPoint: (point: { x: number; y: number }) => void,
): PanGesture {
  return Gesture.Pan()
    .withTestId(testId)
    .runOnJS(true)
    .minDistance(0)
    .onBegin(onPoint)
    .onUpdate(onPoint);
}
