import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const DOUBLE_TAP_INTERVAL_MS = 350;

/**
 * Covers its parent briefly after `contentKey` changes, so that the second tap of a double tap
 * does not press a control that the first tap has brought under the finger.
 */
export function DoubleTapGuard({
  contentKey,
}: {
  contentKey: string | number;
}): ReactElement | null {
  const [unguardedKey, setUnguardedKey] = useState(contentKey);

  useEffect(() => {
    if (unguardedKey === contentKey) return;
    const timer = setTimeout(() => setUnguardedKey(contentKey), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [unguardedKey, contentKey]);

  if (unguardedKey === contentKey) return null;
  return (
    // On Android, gestures pass through a transparent view unless it has a handler of its own.
    <GestureDetector gesture={Gesture.Tap()}>
      <View
        aria-hidden
        testID="double-tap-guard"
        collapsable={false}
        style={StyleSheet.absoluteFill}
      />
    </GestureDetector>
  );
}
