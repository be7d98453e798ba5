import { useEffect } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import type { TestDriveState, TestDriveStore } from '@/lib/simulator/test-drive-store';

/**
 * Mirrors a part of the store in a shared value, so that its changes cause no React render.
 * `animate` returns the animation to a new value. Both functions must keep their identity.
 */
export function useDriveValue<Value>(
  store: TestDriveStore,
  select: (state: TestDriveState) => Value,
  animate?: (value: Value, state: TestDriveState) => Value,
): SharedValue<Value> {
  const sharedValue = useSharedValue(select(store.getState()));

  useEffect(() => {
    // The store may have changed between the render and this effect.
    sharedValue.set(select(store.getState()));
    return store.subscribe((state, previousState) => {
      const value = select(state);
      if (value !== select(previousState)) sharedValue.set(animate?.(value, state) ?? value);
    });
  }, [store, select, animate, sharedValue]);

  return sharedValue;
}
