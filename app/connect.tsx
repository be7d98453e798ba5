import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ConnectScreen } from '@/components/robot/connect-screen';

export default function ConnectRoute(): ReactElement {
  const { runProgramId } = useLocalSearchParams<{ runProgramId?: string }>();
  return <ConnectScreen runProgramId={runProgramId} />;
}
