import { useIsFocused } from 'expo-router';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Settings from 'lucide-react-native/icons/settings';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { useServices } from '@/lib/app-context';
import type { Program } from '@/lib/program/program';
import type { ScanMode } from '@/lib/scanning/scan-mode';
import { CameraProblemView } from './camera-problem-view';
import { closeScanner } from './close-scanner';
import { CodeLockedScreen } from './code-locked-screen';
import { useCameraAccess } from './use-camera-access';
import { useIsAppActive } from './use-is-app-active';
import { Viewfinder } from './viewfinder';

interface ScannerScreenProps {
  program: Program;
  initialMode: ScanMode;
}

export function ScannerScreen({ program, initialMode }: ScannerScreenProps): ReactElement {
  const { t } = useTranslation();
  const { system } = useServices();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const { access, requestPermission, refreshAccess } = useCameraAccess(isAppActive);
  const [mode, setMode] = useState(initialMode);
  const [hasFailed, setHasFailed] = useState(false);

  function restartCamera(nextMode: ScanMode): void {
    setMode(nextMode);
    setHasFailed(false);
    refreshAccess();
  }

  if (program.source === 'code') return <CodeLockedScreen programId={program.id} />;
  if (access.status === 'loading') return <View className="flex-1 bg-ink" />;
  if (access.status === 'ready' && !hasFailed) {
    return (
      <Viewfinder
        program={program}
        mode={mode}
        isActive={isFocused && isAppActive}
        hasTorch={access.hasTorch}
        onModeChange={setMode}
        onError={() => setHasFailed(true)}
      />
    );
  }

  const problem = access.status === 'ready' ? 'failed' : access.status;
  const isBarcodeMode = mode === 'barcode';

  return (
    <Screen title={t(`scanner.title.${mode}`)} onBack={() => closeScanner(program.id)}>
      <CameraProblemView programId={program.id} problem={problem}>
        {problem === 'undetermined' && (
          <Button label={t('scanner.allowCamera')} onPress={requestPermission} />
        )}
        {problem === 'denied' && (
          <Button
            icon={Settings}
            label={t('common.openSettings')}
            onPress={() => void system.openSettings()}
          />
        )}
        {problem === 'failed' && (
          <>
            <Button
              icon={RotateCw}
              label={t('common.tryAgain')}
              onPress={() => restartCamera(mode)}
            />
            <Button
              variant="secondary"
              size="regular"
              icon={isBarcodeMode ? ScanLine : ScanBarcode}
              label={t(isBarcodeMode ? 'scanner.useMarker' : 'scanner.useBarcode')}
              onPress={() => restartCamera(isBarcodeMode ? 'card' : 'barcode')}
            />
          </>
        )}
      </CameraProblemView>
    </Screen>
  );
}
