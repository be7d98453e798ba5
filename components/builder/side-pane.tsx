import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CodeListing } from '@/components/code/code-listing';
import { SegmentedControl } from '@/components/ui/segmented-control';
import type { Program } from '@/lib/program/program';
import { getProgramCode } from '@/lib/python/get-program-code';

export function SidePane({ program }: { program: Program }): ReactElement {
  const code = useMemo(() => getProgramCode(program), [program]);
  return (
    <View className="flex-1 gap-3 pb-3 pr-4">
      <CodeListing code={code} />
    </View>
  );
}
