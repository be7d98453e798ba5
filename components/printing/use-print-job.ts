import { useState } from 'react';
import { useServices } from '@/lib/app-context';
import { createPrintDocument } from '@/lib/printing/create-print-document';
import type { PrintOptions } from '@/lib/printing/print-options';
import type { PrintResult } from '@/lib/printing/printer-service';

type PrintAction = 'print' | 'share';
export type PrintNotice = 'preparing' | PrintResult | `${PrintAction}-failed`;

interface PrintJob {
  pendingAction: PrintAction | null;
  notice: PrintNotice | null;
  startJob: (action: PrintAction) => void;
}

export function usePrintJob(options: PrintOptions): PrintJob {
  const { printer } = useServices();
  const [pendingAction, setPendingAction] = useState<PrintAction | null>(null);
  const [notice, setNotice] = useState<PrintNotice | null>(null);

  async function runJob(action: PrintAction): Promise<PrintNotice | null> {
    const document = createPrintDocument(options, await printer.loadCardFont());
    if (action === 'print') return printer.printDocument(document);
    await printer.shareDocument(document);
    // The share sheet does not report whether anything was sent.
    return null;
  }

  function startJob(action: PrintAction): void {
    setPendingAction(action);
    setNotice('preparing');
    runJob(action)
      .then(setNotice, () => setNotice(`${action}-failed`))
      .finally(() => setPendingAction(null));
  }

  return { pendingAction, notice, startJob };
}
