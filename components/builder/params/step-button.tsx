import type { LucideIcon } from 'lucide-react-native';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { IconButton } from '@/components/ui/icon-button';

const REPEAT_INTERVAL_MS = 70;

interface StepButtonProps {
  icon: LucideIcon;
  accessibilityLabel: string;
  isDisabled: boolean;
  onStep: () => void;
}

/** Steps once on a tap, and repeatedly while it is held. */
export function StepButton({ onStep, ...buttonProps }: StepButtonProps): ReactElement {
  const [isHeld, setIsHeld] = useState(false);
  const repeatStep = useEffectEvent(onStep);

  // A button that is disabled while held may never receive its release.
  if (isHeld && buttonProps.isDisabled) setIsHeld(false);

  useEffect(() => {
    if (!isHeld) return;
    const timer = setInterval(() => repeatStep(), REPEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isHeld]);

  return (
    <IconButton
      {...buttonProps}
      variant="primary"
      className="h-14 w-14"
      onPress={onStep}
      onLongPress={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
    />
  );
}
