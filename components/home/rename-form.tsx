import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { SheetTextInput } from '@/components/ui/sheet-text-input';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { useStores } from '@/lib/app-context';
import type { Program } from '@/lib/program/program';
import { findNameError } from '@/lib/program/program-name';

interface RenameFormProps {
  /** An opened program. */
  program: Pick<Program, 'id' | 'name'>;
  onRenamed: () => void;
}

export function RenameForm({ program, onRenamed }: RenameFormProps): ReactElement {
  const { t } = useTranslation();
  const { programs } = useStores();
  const [name, setName] = useState(program.name);
  const nameError = findNameError(name);
  const errorMessage = nameError && t(`home.nameError.${nameError}`);
  useAnnouncement(errorMessage);

  function submitName(): void {
    if (programs.getState().renameProgram(program.id, name) === 'renamed') onRenamed();
  }

  return (
    <View className="gap-4">
      <View className="gap-1.5">
        <Text className="px-1 font-bold text-muted-foreground">{t('home.nameLabel')}</Text>
        <SheetTextInput
          accessibilityLabel={t('home.nameLabel')}
          value={name}
          onChangeText={setName}
          onSubmitEditing={submitName}
          submitBehavior="submit"
          returnKeyType="done"
          autoFocus
          selectTextOnFocus
        />
        {errorMessage && (
          <Text className="px-1 font-bold text-destructive-text">{errorMessage}</Text>
        )}
      </View>
      <Button label={t('home.saveName')} onPress={submitName} isDisabled={nameError !== null} />
    </View>
  );
}
