import ArrowLeftToLine from 'lucide-react-native/icons/arrow-left-to-line';
import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line';
import BookOpen from 'lucide-react-native/icons/book-open';
import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, ScrollView, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { MAX_COMPACT_FONT_SCALE, Text } from '@/components/ui/text';
import { indentLines, insertText, outdentLines } from '@/lib/python/text-edits';
import type { CodeDraft } from './use-code-draft';

const SYMBOLS = [...'():"._=,#+-*/<>[]'];

interface KeyProps {
  label: string;
  onPress: () => void;
  children: ReactNode;
}

function Key({ label, onPress, children }: KeyProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="h-12 w-12 items-center justify-center rounded-xl bg-muted active:opacity-60"
    >
      {children}
    </Pressable>
  );
}

interface KeyRowProps {
  isKeyboardVisible: boolean;
  onEdit: CodeDraft['applyEdit'];
  onOpenReference: () => void;
}

/** The keys that Python needs and a phone's keyboard hides. */
export function KeyRow({ isKeyboardVisible, onEdit, onOpenReference }: KeyRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row gap-1.5">
      <IconButton
        variant="primary"
        icon={BookOpen}
        accessibilityLabel={t('code.reference.title')}
        onPress={onOpenReference}
      />
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-1"
      >
        <Key label={t('code.keys.indent')} onPress={() => onEdit(indentLines)}>
          <Icon icon={ArrowRightToLine} size={20} />
        </Key>
        <Key label={t('code.keys.outdent')} onPress={() => onEdit(outdentLines)}>
          <Icon icon={ArrowLeftToLine} size={20} />
        </Key>
        {SYMBOLS.map((symbol) => (
          <Key
            key={symbol}
            label={t('code.keys.insertSymbol', { symbol })}
            onPress={() => onEdit((editorText) => insertText(editorText, symbol))}
          >
            <Text maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} className="font-mono text-xl">
              {symbol}
            </Text>
          </Key>
        ))}
      </ScrollView>
      {isKeyboardVisible && (
        <IconButton
          icon={KeyboardOff}
          accessibilityLabel={t('code.keys.hideKeyboard')}
          onPress={() => Keyboard.dismiss()}
        />
      )}
    </View>
  );
}
