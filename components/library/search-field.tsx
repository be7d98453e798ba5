import { clsx } from 'clsx';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Mic from 'lucide-react-native/icons/mic';
import Search from 'lucide-react-native/icons/search';
import Square from 'lucide-react-native/icons/square';
import X from 'lucide-react-native/icons/x';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, TextInput, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { MAX_FONT_SCALE } from '@/components/ui/text';
import { useThemeColors } from '@/components/ui/use-theme-colors';
import { MAX_QUERY_LENGTH } from '@/lib/cards/search-text';
import type { VoiceSearch, VoiceStatus } from './use-voice-search';

const STATUSES_WITHOUT_MICROPHONE: readonly VoiceStatus[] = ['checking', 'denied', 'unsupported'];

interface SearchFieldProps {
  query: string;
  onChange: (query: string) => void;
  voice: VoiceSearch;
}

export function SearchField({ query, onChange, voice }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const isListening = voice.status === 'listening';

  function changeQuery(text: string): void {
    voice.stopListening();
    onChange(text);
  }

  function clearQuery(): void {
    changeQuery('');
    inputRef.current?.focus();
  }

  function startDictation(): void {
    Keyboard.dismiss();
    onChange('');
    voice.startListening();
  }

  return (
    <View
      className={clsx(
        'min-h-14 flex-row items-center rounded-[44px] border-2 pl-4 pr-0.5',
        isListening ? 'bg-primary-soft' : 'bg-card',
        isListening || isFocused ? 'border-primary' : 'border-border',
      )}
    >
      <Icon icon={isListening ? AudioLines : Search} />
      <TextInput
        ref={inputRef}
        aria-label={t('library.searchLabel')}
        placeholder={t(isListening ? 'library.voice.listening' : 'library.searchLabel')}
        placeholderTextColor={colors['muted-foreground']}
        selectionColor={colors.primary}
        value={query}
        onChangeText={changeQuery}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        className="min-h-12 min-w-0 flex-1 px-2.5 font-bold text-[18px] text-foreground"
        // The surrounding border shows the focus.
        style={{ outlineWidth: 0, outlineStyle: 'solid' }}
      />
      {query !== '' && (
        <IconButton
          variant="ghost"
          icon={X}
          accessibilityLabel={t('library.clearSearch')}
          onPress={clearQuery}
        />
      )}
      {!STATUSES_WITHOUT_MICROPHONE.includes(voice.status) && (
        <IconButton
          variant={isListening ? 'primary' : 'ghost'}
          icon={isListening ? Square : Mic}
          accessibilityLabel={t(isListening ? 'library.voice.stop' : 'library.voice.start')}
          onPress={isListening ? voice.stopListening : startDictation}
        />
      )}
    </View>
  );
}
