import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { useStores } from '@/lib/app-context';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

/** Shows the current toast at the bottom of its parent, on the focused screen only. */
export function ToastHost(): ReactElement | null {
  const { toasts } = useStores();
  const isFocused = useIsFocused();
  const toast = useStore(toasts, (state) => (isFocused ? state.toast : null));
  useAnnouncement(toast?.message);
  if (!toast) return null;

  const { message, action } = toast;
  return (
    <View pointerEvents="box-none" className="absolute inset-x-4 bottom-3 items-center">
      <Animated.View entering={FadeInDown.duration(200)} style={{ width: '100%', maxWidth: 480 }}>
        <View className="min-h-14 flex-row items-center rounded-[20px] bg-inverse">
          <Text className="flex-1 px-5 py-3 font-bold text-inverse-foreground">{message}</Text>
          {action && (
            <Pressable
              role="button"
              onPress={() => {
                toasts.getState().hideToast();
                action.onPress();
              }}
              className="justify-center self-stretch px-5 active:opacity-60"
            >
              <Text className="font-extrabold text-inverse-accent">{action.label}</Text>
            </Pressable>
          )}
        </View>
      </Animated.View>
    </View>
  );
}
