import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { LibraryScreen } from '@/components/library/library-screen';

export default function LibraryRoute(): ReactElement {
  const { programId } = useLocalSearchParams<{ programId?: string }>();
  return <LibraryScreen programId={programId} />;
}
