import { useEffect } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import type { TestDriveState, TestDriveStore } from '@/lib/simulator/test-drive-store';

/**
 * Mirrors a part of the store in a shared value, so that its changes cause no React render.
 * `animateValue` returns the animation to a new value. Both functions must keep their identity.
 */
export function useDriveValue<Value>(
  store: TestDriveStore,
  selectValue: (state: TestDriveState) => Value,
  animateValue?: (value: Value, state: TestDriveState) => Value,
): SharedValue<Value> {
  const sharedValue = useSharedValue(selectValue(store.getState()));

  useEffect(() => {
    // The store may have changed between the render and this effect.
    sharedValue.set(selectValue(store.getState()));
    return store.subscribe((state, previousState) => {
      const value = selectValue(state);
      if (value !== selectValue(previousState))
        sharedValue.set(animateValue?.(value, state) ?? value);
    });
  }, [store, selectValue, animateValue, sharedValue]);

  return sharedValue;
}
