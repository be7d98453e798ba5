import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { mergeClassNames } from '@/components/ui/merge-class-names';
import { MAX_COMPACT_FONT_SCALE, Text } from '@/components/ui/text';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { useFeedback } from '@/lib/feedback/use-feedback';
import { createGateQuestion, getProduct, MAX_ANSWER_LENGTH } from '@/lib/gate/gate-question';
import { Keypad } from './keypad';

/** A multiplication and its keypad. A wrong answer brings a new question. */
export function GateForm({ onPass }: { onPass: () => void }): ReactElement {
  const { t } = useTranslation();
  const playFeedback = useFeedback();
  const [question, setQuestion] = useState(createGateQuestion);
  const [answer, setAnswer] = useState('');
  const [wasWrong, setWasWrong] = useState(false);

  const spokenQuestion = t('gate.spokenQuestion', { ...question });
  useAnnouncement(wasWrong ? `${t('gate.wrongAnswer')} ${spokenQuestion}` : null);

  function submitAnswer(): void {
    if (Number(answer) === getProduct(question)) return onPass();
    playFeedback({ haptic: 'error' });
    setQuestion(createGateQuestion(question));
    setAnswer('');
    setWasWrong(true);
  }

  return (
    <View className="w-full max-w-sm gap-4 self-center">
      <Text
        className={mergeClassNames(
          'text-center font-bold',
          wasWrong ? 'text-destructive-text' : 'text-muted-foreground',
        )}
      >
        {wasWrong ? t('gate.wrongAnswer') : t('gate.prompt')}
      </Text>
      <View className="flex-row flex-wrap items-center justify-center gap-3">
        <Text
          variant="display"
          aria-label={spokenQuestion}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {t('gate.question', { ...question })}
        </Text>
        <View className="min-w-28 items-center rounded-[20px] border-2 border-primary bg-primary-soft px-3 py-2">
          <Text
            variant="display"
            aria-label={answer ? t('gate.answer', { answer }) : t('gate.noAnswer')}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            className={answer ? undefined : 'text-muted-foreground'}
          >
            {answer || '?'}
          </Text>
        </View>
      </View>
      <Keypad
        onDigit={(digit) => setAnswer((text) => (text + digit).slice(0, MAX_ANSWER_LENGTH))}
        onDelete={() => setAnswer((text) => text.slice(0, -1))}
        onSubmit={submitAnswer}
        canSubmit={answer !== ''}
      />
    </View>
  );
}
