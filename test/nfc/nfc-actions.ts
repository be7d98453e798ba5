import { act } from 'expo-router/testing-library';
import type { Program } from '@/lib/program/program';
import { buildProgram } from '../block-builders';
import { advanceTime, pressButton, renderApp } from '../render-app';

/** Opens the Builder and its NFC sheet. `getCardIds` returns the program's current blocks. */
export async function openNfcSheet(nfcControls = {}, program: Program = buildProgram(['start'])) {
  const app = await renderApp({
    url: `/program/${program.id}`,
    programs: [program],
    controls: { nfc: nfcControls },
  });
  await pressButton('NFC');
  const getCardIds = () =>
    app.stores.programs.getState().programs[program.id].blocks.map((block) => block.cardId);
  return { ...app, getCardIds };
}

/** Runs `action` on a stand-in and settles the promises and renders that it causes. */
export async function actOnStandIn(action: () => void) {
  act(action);
  await advanceTime();
}

export function tapTag(nfc, text: string | null) {
  return actOnStandIn(() => nfc.tapTag(text));
}
