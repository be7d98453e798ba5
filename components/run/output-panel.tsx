import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Panel } from '@/components/ui/panel';
import { MAX_COMPACT_FONT_SCALE, Text } from '@/components/ui/text';

const WINDOW_HEIGHT_FRACTION = 0.19;

/** The program's `print()` output, scrolled to the latest line. */
export function OutputPanel({ lines }: { lines: readonly string[] }): ReactElement {
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const height = useWindowDimensions().height * WINDOW_HEIGHT_FRACTION;

  return (
    <Panel className="mx-4 mt-3" style={{ height }}>
      <View className="flex-row items-center gap-1.5 px-4 pb-1 pt-2.5">
        <Icon icon={MessageSquareText} color="muted-foreground" size={16} />
        <Text variant="caption" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {t('run.output')}
        </Text>
      </View>
      <ScrollView
        ref={scrollRef}
        contentContainerClassName="px-4 pb-2"
        onContentSizeChange={() => scrollRef.current?.scrollToEnd({ animated: false })}
      >
        <Text testID="run-output" className="font-mono">
          {lines.join('\n')}
        </Text>
      </ScrollView>
    </Panel>
  );
}
