import { useEffect, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Mascot } from '@/components/ui/mascot';
import { mergeClassNames } from '@/components/ui/merge-class-names';
import { Panel } from '@/components/ui/panel';
import { MAX_COMPACT_FONT_SCALE, Text } from '@/components/ui/text';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { useFeedback } from '@/lib/feedback/use-feedback';
import type { RunOutcome } from '@/lib/robot/describe-run';

const MAX_WINDOW_HEIGHT_FRACTION = 0.34;

const PRESENTATIONS = {
  done: {
    expression: 'cheering',
    className: 'border-success bg-success-soft',
    feedback: { sound: 'done', haptic: 'success' },
  },
  stopped: { expression: 'sleepy', className: '', feedback: { haptic: 'impact' } },
  error: {
    expression: 'worried',
    className: 'border-destructive-text bg-destructive-soft',
    feedback: { sound: 'error', haptic: 'error' },
  },
} as const;

/** At least as tall as the Stop button, whose position it takes. */
export function OutcomePanel({ phase, title, message, errorText }: RunOutcome): ReactElement {
  const playFeedback = useFeedback();
  const { expression, className, feedback } = PRESENTATIONS[phase];
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_HEIGHT_FRACTION;

  useAnnouncement([title, message, errorText].filter(Boolean).join('. '));
  useEffect(() => playFeedback(feedback), [playFeedback, feedback]);

  return (
    <Panel className={mergeClassNames('min-h-24', className)} style={{ maxHeight }}>
      <ScrollView contentContainerClassName="grow flex-row items-center gap-3 px-4 py-3">
        <Mascot size={64} expression={expression} />
        <View className="flex-1">
          <Text
            variant={phase === 'error' ? 'heading' : 'title'}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {title}
          </Text>
          {message !== null && <Text className="leading-5">{message}</Text>}
          {errorText !== null && <Text className="mt-1 font-mono text-sm">{errorText}</Text>}
        </View>
      </ScrollView>
    </Panel>
  );
}
