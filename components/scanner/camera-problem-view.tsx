import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Layers from 'lucide-react-native/icons/layers';
import Nfc from 'lucide-react-native/icons/nfc';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NfcScanSheet } from '@/components/nfc/nfc-scan-sheet';
import { Button } from '@/components/ui/button';
import { StatusView } from '@/components/ui/status-view';
import { useAnnouncement } from '@/components/ui/use-announcement';
import type { CameraProblem } from './use-camera-access';

interface CameraProblemViewProps {
  programId: string;
  problem: CameraProblem;
  /** The buttons that may solve `problem`. NFC and the library are always offered below them. */
  children: ReactNode;
}

export function CameraProblemView({
  programId,
  problem,
  children,
}: CameraProblemViewProps): ReactElement {
  const { t } = useTranslation();
  const [isNfcOpen, setIsNfcOpen] = useState(false);
  const isFirstAsk = problem === 'undetermined';
  const title = t(`scanner.problem.${problem}.title`);
  useAnnouncement(title);

  return (
    <>
      <StatusView
        title={title}
        message={t(`scanner.problem.${problem}.message`)}
        expression={isFirstAsk ? 'curious' : 'worried'}
        icon={isFirstAsk ? Camera : CameraOff}
      >
        {children}
        <View className="flex-row gap-3">
          <Button
            variant="secondary"
            size="regular"
            isCompact
            className="flex-1"
            icon={Nfc}
            label={t('scanner.useNfc')}
            onPress={() => setIsNfcOpen(true)}
          />
          <Button
            variant="secondary"
            size="regular"
            isCompact
            className="flex-1"
            icon={Layers}
            label={t('scanner.useLibrary')}
            onPress={() => router.replace({ pathname: '/library', params: { programId } })}
          />
        </View>
      </StatusView>
      <NfcScanSheet programId={programId} isOpen={isNfcOpen} onClose={() => setIsNfcOpen(false)} />
    </>
  );
}
