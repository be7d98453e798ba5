import { router } from 'expo-router';
import CodeXml from 'lucide-react-native/icons/code-xml';
import Nfc from 'lucide-react-native/icons/nfc';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NfcScanSheet } from '@/components/nfc/nfc-scan-sheet';
import { useRunLauncher } from '@/components/run/use-run-launcher';
import { Button } from '@/components/ui/button';
import { ToolButton } from '@/components/ui/tool-button';
import type { Program } from '@/lib/program/program';
import type { BlockActions } from './use-block-actions';

interface BuilderBarProps {
  program: Program;
  canRun: boolean;
  actions: BlockActions;
  onTestDrive: () => void;
}

export function BuilderBar({
  program,
  canRun,
  actions,
  onTestDrive,
}: BuilderBarProps): ReactElement {
  const { t } = useTranslation();
  const { launchRun, sheet: runSheet } = useRunLauncher(program, onTestDrive);
  const [isNfcOpen, setIsNfcOpen] = useState(false);

  function openInput(open: () => void): void {
    if (program.source === 'code') actions.explainRefusal('code-locked');
    else open();
  }

  return (
    <View className="flex-row items-center">
      <ToolButton
        icon={ScanLine}
        label={t('builder.scan')}
        onPress={() => openInput(() => router.navigate(`/program/${program.id}/scan`))}
      />
      <ToolButton
        icon={Nfc}
        label={t('builder.nfc')}
        onPress={() => openInput(() => setIsNfcOpen(true))}
      />
      <ToolButton
        icon={Plus}
        label={t('builder.add')}
        accessibilityLabel={t('builder.addFromLibrary')}
        onPress={() => openInput(() => router.navigate(`/library?programId=${program.id}`))}
      />
      <ToolButton
        icon={CodeXml}
        label={t('builder.code')}
        onPress={() => router.navigate(`/program/${program.id}/code`)}
      />
      <Button
        icon={Play}
        label={t('builder.run')}
        isCompact
        isDisabled={!canRun}
        onPress={launchRun}
        className="ml-1 min-w-[32%]"
      />
      <NfcScanSheet programId={program.id} isOpen={isNfcOpen} onClose={() => setIsNfcOpen(false)} />
      {runSheet}
    </View>
  );
}
