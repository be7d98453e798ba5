import type { ViewStyle } from 'react-native';

/** Centers a square view on its parent's top left corner, so a translation sets its center. */
export function getCenteredStyle(size: number): ViewStyle {
  return {
    position: 'absolute',
    left: -size / 2,
    top: -size / 2,
    width: size,
    height: size,
    alignItems: 'center',
    justifyContent: 'center',
  };
}
