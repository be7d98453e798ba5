import { StatusBar } from 'expo-status-bar';
import Flashlight from 'lucide-react-native/icons/flashlight';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import { IconButton } from '@/components/ui/icon-button';
import { ToastHost } from '@/components/ui/toast-host';
import type { Program } from '@/lib/program/program';
import type { Size } from '@/lib/scanning/preview-geometry';
import type { ScanMode } from '@/lib/scanning/scan-mode';
import { BarcodeScanner } from './barcode-scanner';
import { closeScanner } from './close-scanner';
import { MarkerScanner } from './marker-scanner';
import { ModePanel } from './mode-panel';
import { RowScanner } from './row-scanner';
import { ScannerHeader } from './scanner-header';
import { useCardScans } from './use-card-scans';
import { useMountedMode } from './use-mounted-mode';

interface ViewfinderProps {
  program: Program;
  mode: ScanMode;
  isActive: boolean;
  hasTorch: boolean;
  onModeChange: (mode: ScanMode) => void;
  onError: () => void;
}

/** The scanner while the camera works: the preview of one mode, and the controls around it. */
export function Viewfinder({
  program,
  mode,
  isActive,
  hasTorch,
  onModeChange,
  onError,
}: ViewfinderProps): ReactElement {
  const { t } = useTranslation();
  const window = useWindowDimensions();
  const [previewSize, setPreviewSize] = useState<Size>(window);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isContinuous, setIsContinuous] = useState(false);
  const scans = useCardScans(program.id, isContinuous);
  const mountedMode = useMountedMode(mode);
  const cameraProps = { previewSize, isActive, isTorchOn, onError };

  function measurePreview({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.width > 0) setPreviewSize({ width: layout.width, height: layout.height });
  }

  function changeMode(nextMode: ScanMode): void {
    scans.clearNotice();
    onModeChange(nextMode);
  }

  return (
    <View className="flex-1 bg-ink">
      {isActive && <StatusBar style="light" />}
      <View className="flex-1 overflow-hidden" onLayout={measurePreview}>
        {mountedMode === 'card' && <MarkerScanner {...cameraProps} scans={scans} />}
        {mountedMode === 'barcode' && <BarcodeScanner {...cameraProps} scans={scans} />}
        {mountedMode === 'row' && <RowScanner {...cameraProps} program={program} />}
        <ScannerHeader
          title={t(`scanner.title.${mode}`)}
          onBack={() => closeScanner(program.id)}
          action={
            hasTorch && (
              <IconButton
                variant={isTorchOn ? 'primary' : 'overlay'}
                icon={Flashlight}
                accessibilityLabel={t(isTorchOn ? 'scanner.torchOff' : 'scanner.torchOn')}
                onPress={() => setIsTorchOn(!isTorchOn)}
              />
            )
          }
        />
        {/* Toasts go under the header, because scan notices take the bottom of the preview. */}
        <View pointerEvents="box-none" className="absolute inset-x-0 top-0 h-48">
          <ToastHost />
        </View>
      </View>
      <ModePanel
        mode={mode}
        onModeChange={changeMode}
        isContinuous={isContinuous}
        onContinuousChange={setIsContinuous}
      />
    </View>
  );
}
