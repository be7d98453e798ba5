import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ProgramLoader } from '@/components/app/program-loader';
import { ScannerScreen } from '@/components/scanner/scanner-screen';
import { parseScanMode } from '@/lib/scanning/scan-mode';

export default function ScanRoute(): ReactElement {
  const { mode } = useLocalSearchParams();
  return (
    <ProgramLoader>
      {(program) => <ScannerScreen program={program} initialMode={parseScanMode(mode)} />}
    </ProgramLoader>
  );
}
