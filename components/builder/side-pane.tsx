import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CodeListing } from '@/components/code/code-listing';
import { TestDrivePane } from '@/components/simulator/test-drive-pane';
import { SegmentedControl } from '@/components/ui/segmented-control';
import type { Program } from '@/lib/program/program';
import { getProgramCode } from '@/lib/python/get-program-code';
import type { DriveProgress } from '@/lib/simulator/test-drive-state';

const TABS = ['python', 'testDrive'] as const;

export type SidePaneTab = (typeof TABS)[number];

interface SidePaneProps {
  program: Program;
  tab: SidePaneTab;
  onTabChange: (tab: SidePaneTab) => void;
  onDriveProgress: (progress: DriveProgress | null) => void;
}

/** The live Python or the Test drive, beside the blocks on a wide screen. */
export function SidePane({
  program,
  tab,
  onTabChange,
  onDriveProgress,
}: SidePaneProps): ReactElement {
  const { t } = useTranslation();
  const code = useMemo(() => getProgramCode(program), [program]);

  return (
    <View className="flex-1">
      <View className="flex-1 gap-3 pb-3 pl-2 pr-4">
        <SegmentedControl
          accessibilityLabel={t('builder.sidePane')}
          options={TABS.map((value) => ({ value, label: t(`builder.${value}`) }))}
          value={tab}
          onChange={onTabChange}
        />
        {tab === 'python' ? (
          <CodeListing code={code} />
        ) : (
          <TestDrivePane program={program} onProgress={onDriveProgress} />
        )}
      </View>
    </View>
  );
}
