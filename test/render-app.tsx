import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { AppProviders } from '@/components/app/app-providers';
import { createStandIns } from '@/dev/create-stand-ins';
import { applyControls, type LaunchOptions } from '@/dev/launch-options';
import { createMemoryStorage } from '@/dev/storage/memory-storage';
import { useStores } from '@/lib/app-context';
import type { Services } from '@/lib/services';
import type { Stores } from '@/lib/stores';
import { createFakeFeedback } from './fake-feedback';
import { buildStoredValues, type StoredData } from './storage/seed-storage';

interface RenderAppOptions extends StoredData {
  url?: string;
  controls?: LaunchOptions['controls'];
  /** Replaces stand-ins, for example with the `storage` of an earlier render to simulate a restart. */
  services?: Partial<Services>;
}

/** Advances the fake timers and settles the promises and renders that they cause. */
export async function advanceTime(milliseconds = 0) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime();
}

/** Renders the real routes and stores on fresh stand-ins, under fake timers. */
export async function renderApp({
  url = '/',
  controls,
  services: overrides,
  ...storedData
}: RenderAppOptions = {}) {
  const standIns = createStandIns(createMemoryStorage(buildStoredValues(storedData)));
  applyControls(standIns, controls);
  const services = { ...standIns, feedback: createFakeFeedback(), ...overrides };

  const captureStores = jest.fn<void, [Stores]>();
  function StoreProbe() {
    captureStores(useStores());
    return null;
  }

  renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => (
      <AppProviders services={services}>
        <StoreProbe />
        {children}
      </AppProviders>
    ),
  });
  await advanceTime();
  return { ...services, stores: captureStores.mock.calls[0][0] };
}
