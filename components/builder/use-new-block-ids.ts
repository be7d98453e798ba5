import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import type { Block } from '@/lib/program/program';

const NEW_BLOCK_DURATION_MS = 800;
const NO_IDS: readonly string[] = [];

/** The ids of blocks that have just appeared, including those added while another screen was on top. */
export function useNewBlockIds(blocks: readonly Block[]): readonly string[] {
  const isFocused = useIsFocused();
  const [seenBlocks, setSeenBlocks] = useState(blocks);
  const [newIds, setNewIds] = useState(NO_IDS);

  if (isFocused && blocks !== seenBlocks) {
    const seenIds = new Set(seenBlocks.map((block) => block.id));
    const addedIds = blocks.map((block) => block.id).filter((id) => !seenIds.has(id));
    setSeenBlocks(blocks);
    setNewIds(addedIds.length > 0 ? addedIds : NO_IDS);
  }

  useEffect(() => {
    if (newIds === NO_IDS) return;
    const timer = setTimeout(() => setNewIds(NO_IDS), NEW_BLOCK_DURATION_MS);
    return () => clearTimeout(timer);
  }, [newIds]);

  return newIds;
}
