import { act, fireEvent, screen } from 'expo-router/testing-library';
import type { CameraControls } from '@/dev/camera/camera-controls';
import type { CameraService } from '@/lib/scanning/camera-service';
import { buildProgram } from '../block-builders';
import { advanceTime, renderApp } from '../render-app';

export const BUILDER_PATH = '/program/program-1';
export const SCANNER_PATH = `${BUILDER_PATH}/scan`;

const MODE_SWITCH_MS = 300;
/** Two frames of the dev camera. */
const RECOGNITION_MS = 200;
const ROW_RECOGNITION_MS = 1200;

interface ScannerOptions {
  mode?: string;
  program?: ReturnType<typeof buildProgram>;
  controls?: Partial<CameraControls>;
  /** Replaces the dev camera. */
  camera?: CameraService;
}

export async function renderScanner({
  mode = 'card',
  program = buildProgram([]),
  controls = {},
  camera,
}: ScannerOptions = {}) {
  const app = await renderApp({
    url: `${SCANNER_PATH}?mode=${mode}`,
    programs: [program],
    controls: { camera: controls },
    services: camera ? { camera } : {},
  });
  const getBlocks = () => app.stores.programs.getState().programs[program.id].blocks;
  return { ...app, getBlocks, getCardIds: () => getBlocks().map(({ cardId }) => cardId) };
}

/** Holds a card up to the dev camera until it is recognized, then takes it away. */
export async function showCard(camera, cardId: string) {
  act(() => camera.showCards([cardId]));
  await advanceTime(RECOGNITION_MS);
  act(() => camera.showCards());
}

/** Lays cards under the dev camera, and waits until the row is stable. */
export async function showRows(camera, ...cardRows: string[][]) {
  act(() => camera.showCards(...cardRows));
  await advanceTime(ROW_RECOGNITION_MS);
}

export async function selectMode(name: string) {
  fireEvent.press(screen.getByRole('tab', { name }));
  await advanceTime(MODE_SWITCH_MS);
}

export function toggleContinuous() {
  fireEvent.press(screen.getByRole('switch', { name: 'Continuous' }));
}
