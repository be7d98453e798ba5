import CodeXml from 'lucide-react-native/icons/code-xml';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CATEGORY_CLASSES } from '@/components/blocks/category-classes';
import { Icon } from '@/components/ui/icon';
import { mergeClassNames } from '@/components/ui/merge-class-names';
import { findCardByMarkerId } from '@/lib/cards/deck';
import type { ProgramListItem } from '@/lib/program/program-list';
import type { ProgramSummary } from '@/lib/program/program-summary';

const TILE_CLASS_NAME = 'h-[72px] w-[72px] items-center justify-center rounded-2xl';
const INDENT_WIDTH = 6;

function MiniBlockStack({ thumbnail }: Pick<ProgramSummary, 'thumbnail'>): ReactElement {
  if (thumbnail.length === 0) {
    return <View className="h-4 w-12 rounded-md border-2 border-dashed border-muted-foreground" />;
  }
  return (
    <View className="w-12 gap-px">
      {thumbnail.map(([markerId, depth], index) => (
        // Only Control cards open a body, so the indentation is always their color.
        <View key={index} className="h-2 flex-row">
          {depth > 0 && (
            <View className="-mt-1 mr-px bg-control" style={{ width: depth * INDENT_WIDTH }} />
          )}
          <View
            className={mergeClassNames(
              'flex-1 rounded-[3px]',
              CATEGORY_CLASSES[findCardByMarkerId(markerId)?.category ?? 'control'].surface,
            )}
          />
        </View>
      ))}
    </View>
  );
}

export function ProgramThumbnail({ item }: { item: ProgramListItem }): ReactElement {
  if (item.isUnreadable) {
    return (
      <View className={mergeClassNames(TILE_CLASS_NAME, 'bg-destructive-soft')}>
        <Icon icon={TriangleAlert} color="destructive-text" size={32} />
      </View>
    );
  }
  if (item.summary.source === 'code') {
    return (
      <View className={mergeClassNames(TILE_CLASS_NAME, 'bg-code')}>
        <Icon icon={CodeXml} color="code-keyword" size={32} />
      </View>
    );
  }
  return (
    <View className={mergeClassNames(TILE_CLASS_NAME, 'bg-background')}>
      <MiniBlockStack thumbnail={item.summary.thumbnail} />
    </View>
  );
}
