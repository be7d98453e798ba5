import type { FakeRobotControls } from '@/dev/robot/fake-robot-controls';
import type { Program } from '@/lib/program/program';
import { advanceTime, pressButton, renderApp } from '@/test/render-app';
import { CONNECT_DURATION_MS, REMEMBERED_CAR } from './fake-cars';

/** Opens the Builder for `program` with the remembered robot connected. */
export async function openConnectedBuilder(
  program: Program,
  robotLink: Partial<FakeRobotControls> = {},
) {
  const app = await renderApp({
    url: `/program/${program.id}`,
    programs: [program],
    robot: REMEMBERED_CAR,
    controls: { robotLink },
  });
  await advanceTime(CONNECT_DURATION_MS);
  return app;
}

/** Taps Run in the Builder. The car then reports only what `sendReports` is given. */
export async function startScriptedRun(program: Program) {
  const app = await openConnectedBuilder(program, { scriptedReports: [] });
  await pressButton('Run');
  await advanceTime(200);

  async function sendReports(...lines: string[]) {
    lines.forEach(app.robotLink.sendReport);
    await advanceTime(20);
  }
  return { ...app, log: app.robotLink.getLog(), sendReports };
}
