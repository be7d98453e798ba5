import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, useWindowDimensions, View } from 'react-native';
import { Mascot } from '@/components/ui/mascot';
import { Screen } from '@/components/ui/screen';
import { GateForm } from './gate-form';
import { useGate } from './use-gate';

/** In a shorter window the mascot would push the keypad out of view. */
const MASCOT_MIN_WINDOW_HEIGHT = 700;

function GateScreen({
  onPass,
  onCancel,
}: {
  onPass: () => void;
  onCancel: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const hasMascot = useWindowDimensions().height >= MASCOT_MIN_WINDOW_HEIGHT;

  // A text input of the covered screen would otherwise keep the keyboard.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <View className="absolute inset-0">
      <Screen title={t('gate.title')} onBack={onCancel}>
        <ScrollView contentContainerClassName="grow items-center justify-center gap-5 p-4">
          {hasMascot && (
            <View className="h-32 w-32 items-center justify-center rounded-full bg-primary-soft">
              <Mascot size={92} expression="curious" />
            </View>
          )}
          <GateForm onPass={onPass} />
        </ScrollView>
      </Screen>
    </View>
  );
}

interface AdultGateProps {
  onCancel: () => void;
  children: ReactNode;
}

/**
 * Guards a route: `children` mount only after a correct answer. When the app has been in the
 * background the question covers them again, and they stay mounted so that no typed text is lost.
 */
export function AdultGate({ onCancel, children }: AdultGateProps): ReactElement {
  const { hasBeenOpened, isOpen, openGate } = useGate();
  return (
    <View className="flex-1">
      <View collapsable={false} aria-hidden={!isOpen} className="flex-1">
        {hasBeenOpened && children}
      </View>
      {!isOpen && <GateScreen onPass={openGate} onCancel={onCancel} />}
    </View>
  );
}
