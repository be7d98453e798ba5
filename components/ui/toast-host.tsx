import { useIsFocused } from 'expo-router';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { useStores } from '@/lib/app-context';
import type { Toast } from '@/lib/toasts/toast-store';
import { Text } from './text';

function ToastView({ toast }: { toast: Toast }): ReactElement {
  const { toasts } = useStores();
  const { message, action } = toast;

  // Depends on `toast`, so that a second toast with the same message is announced too.
  useEffect(() => AccessibilityInfo.announceForAccessibility(toast.message), [toast]);

  return (
    <Animated.View entering={FadeInDown.duration(200)} style={{ width: '100%', maxWidth: 480 }}>
      <View className="min-h-14 flex-row items-center rounded-[20px] border-2 border-background bg-inverse">
        <Text className="flex-1 px-5 py-3 font-bold text-inverse-foreground">{message}</Text>
        {action && (
          <Pressable
            role="button"
            onPress={() => {
              toasts.getState().hideToast();
              action.onPress();
            }}
            className="justify-center self-stretch pl-2 pr-5 active:opacity-60"
          >
            <Text className="font-extrabold text-inverse-accent">{action.label}</Text>
          </Pressable>
        )}
      </View>
    </Animated.View>
  );
}

/** Shows the current toast at the bottom of its parent, above `children`, on the focused screen. */
export function ToastHost({ children }: { children?: ReactNode }): ReactElement {
  const isFocused = useIsFocused();
  const toast = useStore(useStores().toasts, (state) => (isFocused ? state.toast : null));
  return (
    <View pointerEvents="box-none" className="absolute inset-x-4 bottom-3 items-center gap-2">
      {toast && <ToastView toast={toast} />}
      {children}
    </View>
  );
}
