import { router } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { useStores } from '@/lib/app-context';
import { useFeedback } from '@/lib/feedback/use-feedback';
import type { Program } from '@/lib/program/program';
import { findScanProblem } from '@/lib/robot/find-scan-problem';
import type { RobotIdentity } from '@/lib/robot/nearby-robots';
import { ConnectionView } from './connection-view';
import { RobotListView } from './robot-list-view';
import { ScanProblemView } from './scan-problem-view';

/** Scans whenever the screen has nothing else to show, and stops when it closes. */
function useScanLifecycle(): void {
  const { robot } = useStores();
  const isIdle = useStore(
    robot,
    ({ scanPhase, connection }) => scanPhase === 'idle' && connection.phase === 'disconnected',
  );

  useEffect(() => {
    if (isIdle) void robot.getState().startScan();
  }, [robot, isIdle]);

  useEffect(() => {
    const { connection, startScan, stopScan } = robot.getState();
    const isFailureFromEarlierVisit = connection.phase === 'failed';
    if (isFailureFromEarlierVisit) void startScan();
    return stopScan;
  }, [robot]);
}

/**
 * `runProgramId` names an open program to offer Run for. Picking a robot never starts it, so that
 * the user first sees which car flashes and beeps.
 */
export function ConnectScreen({ runProgramId }: { runProgramId?: string }): ReactElement {
  const { robot, run, programs } = useStores();
  const playFeedback = useFeedback();
  const connection = useStore(robot, (state) => state.connection);
  const problem = useStore(robot, findScanProblem);
  const waitingProgram = useStore(programs, (state) =>
    Object.values(state.programs).find(({ id }) => id === runProgramId),
  );
  useScanLifecycle();

  function runProgram(program: Program): void {
    // Replacing the screen again after a second tap would close Run and stop the car.
    const isSecondTap = run.getState().startRun(program) === 'already-running';
    if (!isSecondTap) router.replace(`/program/${program.id}/run`);
  }

  async function connectRobot(identity: RobotIdentity): Promise<void> {
    const isConnected = await robot.getState().connectRobot(identity);
    if (isConnected) playFeedback({ haptic: 'success' });
  }

  if (problem) return <ScanProblemView problem={problem} />;
  if (connection.phase !== 'disconnected') {
    return (
      <ConnectionView
        connection={connection}
        onRetry={() => void connectRobot(connection.robot)}
        onRun={waitingProgram && (() => runProgram(waitingProgram))}
      />
    );
  }
  return <RobotListView onPick={(identity) => void connectRobot(identity)} />;
}
