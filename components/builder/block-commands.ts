import type { LucideIcon } from 'lucide-react-native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Copy from 'lucide-react-native/icons/copy';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { Block } from '@/lib/program/program';
import type { BlockActions } from './use-block-actions';

interface BlockCommand {
  name: 'moveUp' | 'moveDown' | 'duplicate' | 'remove';
  icon: LucideIcon;
  isAvailable: boolean;
  executeCommand: () => void;
}

/** The alternatives to gestures: the buttons of the block sheet, and the row's accessibility actions. */
export function getBlockCommands(
  actions: BlockActions,
  { id: blockId, position }: Block,
  isLastGroup: boolean,
): BlockCommand[] {
  const index = position - 1;
  return [
    {
      name: 'moveUp',
      icon: ArrowUp,
      isAvailable: index > 0,
      executeCommand: () => actions.shiftBlock(index, -1),
    },
    {
      name: 'moveDown',
      icon: ArrowDown,
      isAvailable: !isLastGroup,
      executeCommand: () => actions.shiftBlock(index, 1),
    },
    {
      name: 'duplicate',
      icon: Copy,
      isAvailable: true,
      executeCommand: () => actions.duplicateBlock(index),
    },
    {
      name: 'remove',
      icon: Trash2,
      isAvailable: true,
      executeCommand: () => actions.removeBlock(blockId),
    },
  ];
}
