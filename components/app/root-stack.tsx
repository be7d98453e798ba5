import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { SheetHost } from '@/components/ui/sheet-host';
import { useThemeColors } from '@/components/ui/use-theme-colors';

export function RootStack(): ReactElement {
  const colors = useThemeColors();
  const isMotionReduced = useReducedMotion();
  return (
    <SheetHost>
      <StatusBar style="auto" />
      <Stack
        screenOptions={{
          headerShown: false,
          contentStyle: { backgroundColor: colors.background },
          animation: isMotionReduced ? 'none' : 'default',
          // iOS 26 would otherwise go back on any rightward drag, such as on a joystick or a block.
          fullScreenGestureEnabled: false,
        }}
      />
    </SheetHost>
  );
}
