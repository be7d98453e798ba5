import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import { SCAN_MODES, type ScanMode } from '@/lib/scanning/scan-mode';
import { PANEL_OVERLAP } from './preview-footer';

interface ModePanelProps {
  mode: ScanMode;
  onModeChange: (mode: ScanMode) => void;
  isContinuous: boolean;
  onContinuousChange: (isContinuous: boolean) => void;
}

export function ModePanel({
  mode,
  onModeChange,
  isContinuous,
  onContinuousChange,
}: ModePanelProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <View
      className="rounded-t-[28px] bg-background"
      style={{ marginTop: -PANEL_OVERLAP, paddingBottom: insets.bottom }}
    >
      <View className="w-full max-w-lg self-center">
        <View className="px-4 pt-4">
          <SegmentedControl
            accessibilityLabel={t('scanner.modeTabs')}
            options={SCAN_MODES.map((value) => ({ value, label: t(`scanner.mode.${value}`) }))}
            value={mode}
            onChange={onModeChange}
          />
        </View>
        {mode === 'row' ? (
          <View className="min-h-16 justify-center px-4 py-2">
            <Text className="text-center leading-5 text-muted-foreground">
              {t('scanner.rowTip')}
            </Text>
          </View>
        ) : (
          <SwitchRow
            icon={Repeat}
            label={t('scanner.continuous')}
            isOn={isContinuous}
            onChange={onContinuousChange}
          />
        )}
      </View>
    </View>
  );
}
