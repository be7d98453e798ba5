export const SCAN_MODES = ['card', 'row', 'barcode'] as const;

export type ScanMode = (typeof SCAN_MODES)[number];

/** Reads the route's `mode` parameter; any other value selects the default, `card`. */
export function parseScanMode(value: unknown): ScanMode {
  return SCAN_MODES.find((mode) => mode === value) ?? 'card';
}
