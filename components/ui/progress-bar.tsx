import type { ReactElement } from 'react';
import { View } from 'react-native';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  accessibilityLabel: string;
}

export function ProgressBar({ fraction, accessibilityLabel }: ProgressBarProps): ReactElement {
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-4 overflow-hidden rounded-full bg-border"
    >
      <View className="h-4 rounded-full bg-primary" style={{ width: `${percent}%` }} />
    </View>
  );
}
