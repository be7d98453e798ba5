import { useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, KeyboardAvoidingView, View, type TextInput } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { useStores } from '@/lib/app-context';
import type { Program } from '@/lib/program/program';
import { generatePython } from '@/lib/python/generate-python';
import { countUtf8Bytes, getProgramCode } from '@/lib/python/get-program-code';
import { repairCharacters } from '@/lib/python/repair-characters';
import { insertStatement, replaceText } from '@/lib/python/text-edits';
import { ByteCounter } from './byte-counter';
import { CodeInput } from './code-input';
import { KeyRow } from './key-row';
import { ReferenceSheet } from './reference-sheet';
import { RevertButton } from './revert-button';
import { UnsavedChangesGuard } from './unsaved-changes-guard';
import { useCodeDraft } from './use-code-draft';
import { useIsKeyboardVisible } from './use-is-keyboard-visible';

export function EditorScreen({ program }: { program: Program }): ReactElement {
  const { t } = useTranslation();
  const { programs, toasts } = useStores();
  const { showToast } = toasts.getState();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  const inputRef = useRef<TextInput>(null);
  const [isReferenceOpen, setIsReferenceOpen] = useState(false);

  const savedCode = useMemo(() => getProgramCode(program), [program]);
  const draft = useCodeDraft(savedCode, () =>
    showToast({ message: t('code.editor.pasteRefused') }),
  );
  const { applyEdit } = draft;
  const repairedText = useMemo(() => repairCharacters(draft.text), [draft.text]);
  // Unchanged generated code cannot be saved, since that would lock the blocks for nothing.
  const hasUnsavedChanges = draft.text !== savedCode;
  const isEdited = hasUnsavedChanges || program.source === 'code';

  function saveCode(): void {
    const result = programs.getState().saveCode(program.id, draft.text);
    // The banner that explains the effect of saving is hidden while the keyboard is open.
    if (result === 'saved') Keyboard.dismiss();
    showToast({ message: t(`code.editor.saveResult.${result}`) });
  }

  function revertToBlocks(): void {
    programs.getState().revertToBlocks(program.id);
    applyEdit((editorText) => replaceText(editorText, generatePython(program.blocks)));
    showToast({ message: t('code.revert.done') });
  }

  function repairText(): void {
    applyEdit((editorText) => replaceText(editorText, repairedText));
    showToast({ message: t('code.editor.repaired') });
  }

  const saveButton = (
    <Button
      size="regular"
      isCompact
      label={t('code.editor.save')}
      isDisabled={!hasUnsavedChanges}
      onPress={saveCode}
    />
  );
  // Memoized, so that a keystroke does not render every key.
  const keyRow = useMemo(
    () => (
      <KeyRow
        isKeyboardVisible={isKeyboardVisible}
        onEdit={(edit) => {
          inputRef.current?.focus();
          applyEdit(edit);
        }}
        onOpenReference={() => {
          Keyboard.dismiss();
          setIsReferenceOpen(true);
        }}
      />
    ),
    [isKeyboardVisible, applyEdit],
  );

  // Android draws edge to edge and does not resize for the keyboard, so both platforms need
  // the padding. The offset lets the keyboard cover the footer's safe-area inset.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={{ flex: 1 }}
    >
      <Screen title={t('code.editCode')} actions={saveButton} footer={keyRow} footerVariant="bar">
        <View className="flex-1 gap-2 px-4 pb-2 pt-1">
          {!isKeyboardVisible && (
            <Banner
              tone={isEdited ? 'warning' : 'info'}
              message={t(isEdited ? 'code.editedBanner' : 'code.editor.uneditedBanner')}
            />
          )}
          <CodeInput draft={draft} inputRef={inputRef} />
          <ByteCounter byteCount={countUtf8Bytes(draft.text)} />
          {repairedText !== draft.text && (
            <Banner
              tone="error"
              message={t('code.editor.repairBanner')}
              action={{ label: t('code.editor.repair'), onPress: repairText }}
            />
          )}
          {!isKeyboardVisible && <RevertButton isDisabled={!isEdited} onRevert={revertToBlocks} />}
        </View>
      </Screen>
      <ReferenceSheet
        isOpen={isReferenceOpen}
        onInsert={(statement) => {
          applyEdit((editorText) => insertStatement(editorText, statement));
          setIsReferenceOpen(false);
        }}
        onClose={() => setIsReferenceOpen(false)}
      />
      <UnsavedChangesGuard isActive={hasUnsavedChanges} />
    </KeyboardAvoidingView>
  );
}
