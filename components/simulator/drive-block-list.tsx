import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { BlockList } from '@/components/blocks/block-list';
import type { Block } from '@/lib/program/program';
import { getDriveProgress } from '@/lib/simulator/test-drive-state';
import type { TestDriveStore } from '@/lib/simulator/test-drive-store';

interface DriveBlockListProps {
  store: TestDriveStore;
  blocks: readonly Block[];
}

export function DriveBlockList({ store, blocks }: DriveBlockListProps): ReactElement {
  const progress = useStore(store, useShallow(getDriveProgress));
  return <BlockList blocks={blocks} {...progress} />;
}
