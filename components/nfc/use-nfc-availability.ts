import { useEffect, useState } from 'react';
import { useServices } from '@/lib/app-context';
import type { NfcAvailability } from '@/lib/nfc/nfc-service';

/** Follows the phone's NFC switch. Returns null until the first check has finished. */
export function useNfcAvailability(): NfcAvailability | null {
  const { nfc } = useServices();
  const [availability, setAvailability] = useState<NfcAvailability | null>(null);

  useEffect(() => {
    void nfc.getAvailability().then(setAvailability);
    return nfc.subscribeToAvailability(setAvailability);
  }, [nfc]);

  return availability;
}
