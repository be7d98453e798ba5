import { router } from 'expo-router';

/** Returns to the Builder, also when a deep link opened the scanner without one underneath. */
export function closeScanner(programId: string): void {
  router.dismissTo(`/program/${programId}`);
}
