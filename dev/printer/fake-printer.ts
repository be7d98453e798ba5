import { createStore, type StoreApi } from 'zustand/vanilla';
import type { PrintDocument, PrinterService } from '../../lib/printing/printer-service';

export interface PrinterControls {
  /** How the next job ends. A job stays in progress for as long as this is `pending`. */
  outcome: 'submitted' | 'cancelled' | 'failed' | 'pending';
}

export interface PrintJob {
  action: 'print' | 'share';
  document: PrintDocument;
}

export interface FakePrinter extends PrinterService {
  controls: StoreApi<PrinterControls>;
  getJobs: () => readonly PrintJob[];
}

export function createFakePrinter(): FakePrinter {
  const controls = createStore<PrinterControls>(() => ({ outcome: 'submitted' }));
  const jobs: PrintJob[] = [];

  function waitForControlsChange(): Promise<void> {
    return new Promise((resolve) => {
      const unsubscribe = controls.subscribe(() => {
        unsubscribe();
        resolve();
      });
    });
  }

  async function runJob(job: PrintJob): Promise<void> {
    jobs.push(job);
    while (controls.getState().outcome === 'pending') await waitForControlsChange();
    if (controls.getState().outcome === 'failed') {
      throw new Error(`The fake printer failed to ${job.action} "${job.document.fileName}".`);
    }
  }

  return {
    controls,
    getJobs: () => jobs,
    loadCardFont: () => Promise.resolve(''),
    printDocument: async (document) => {
      await runJob({ action: 'print', document });
      return controls.getState().outcome === 'cancelled' ? 'cancelled' : 'submitted';
    },
    shareDocument: (document) => runJob({ action: 'share', document }),
  };
}
