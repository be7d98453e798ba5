import type { CardCategory } from '@/lib/cards/card-def';

// Written in full, because Tailwind generates only the class names that it finds in the source.
export const CATEGORY_CLASSES: Record<CardCategory, { surface: string; text: string }> = {
  control: { surface: 'border-control-edge bg-control', text: 'text-control-foreground' },
  movement: { surface: 'border-movement-edge bg-movement', text: 'text-movement-foreground' },
  action: { surface: 'border-action-edge bg-action', text: 'text-action-foreground' },
  mode: { surface: 'border-mode-edge bg-mode', text: 'text-mode-foreground' },
};
