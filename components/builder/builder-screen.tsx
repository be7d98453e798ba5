import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import Route from 'lucide-react-native/icons/route';
import { useCallback, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BlockCanvas } from '@/components/blocks/block-canvas';
import { RenameSheet } from '@/components/home/rename-sheet';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { useIsWideLayout } from '@/components/ui/use-is-wide-layout';
import { canRunProgram } from '@/lib/program/can-run-program';
import type { Program } from '@/lib/program/program';
import { validateProgram } from '@/lib/program/validate-program';
import type { DriveProgress } from '@/lib/simulator/test-drive-state';
import { BlockEditor, type BlockEditorHandle } from './block-editor';
import { BlockSheet } from './block-sheet';
import { BuilderBar } from './builder-bar';
import { BuilderTitle } from './builder-title';
import { EmptyProgram } from './empty-program';
import { HistoryButtons } from './history-buttons';
import { SidePane, type SidePaneTab } from './side-pane';
import { useBlockActions } from './use-block-actions';
import { useNewBlockIds } from './use-new-block-ids';
import { ValidationBanner } from './validation-banner';

export function BuilderScreen({ program }: { program: Program }): ReactElement {
  const { t } = useTranslation();
  const { blocks } = program;
  const isWide = useIsWideLayout();
  const editorRef = useRef<BlockEditorHandle>(null);
  const showBlock = useCallback((index: number) => editorRef.current?.scrollRowIntoView(index), []);
  const actions = useBlockActions(program, showBlock);
  const newBlockIds = useNewBlockIds(blocks);
  const [selectedBlockId, setSelectedBlockId] = useState<string | null>(null);
  const [isRenaming, setIsRenaming] = useState(false);
  const [sidePaneTab, setSidePaneTab] = useState<SidePaneTab>('python');
  const [driveProgress, setDriveProgress] = useState<DriveProgress | null>(null);

  const isLocked = program.source === 'code';
  const errors = useMemo(() => (isLocked ? [] : validateProgram(blocks)), [isLocked, blocks]);
  const canRun = useMemo(() => canRunProgram(program), [program]);
  const selectedBlock = blocks.find((block) => block.id === selectedBlockId);
  // A removed block must not reopen its sheet when Undo restores it.
  if (selectedBlockId !== null && !selectedBlock) setSelectedBlockId(null);

  function openTestDrive(): void {
    if (isWide) setSidePaneTab('testDrive');
    else router.navigate(`/program/${program.id}/test-drive`);
  }

  return (
    <Screen
      isFullWidth
      title={<BuilderTitle name={program.name} onPress={() => setIsRenaming(true)} />}
      actions={<HistoryButtons programId={program.id} actions={actions} />}
      footer={
        <BuilderBar
          program={program}
          canRun={canRun}
          actions={actions}
          onTestDrive={openTestDrive}
        />
      }
      footerVariant="bar"
      floatingAction={
        canRun &&
        !isWide && (
          <Button
            variant="secondary"
            size="regular"
            icon={Route}
            label={t('builder.testDrive')}
            isCompact
            onPress={openTestDrive}
            className="self-end"
          />
        )
      }
    >
      <View className="flex-1 flex-row">
        <View className="flex-1">
          {isLocked && (
            <Banner
              icon={Lock}
              message={t('code.editedBanner')}
              action={{
                label: t('builder.openCode'),
                onPress: () => router.navigate(`/program/${program.id}/code`),
              }}
              className="mx-4 mb-2"
            />
          )}
          {errors.length > 0 && (
            <ValidationBanner
              blocks={blocks}
              errors={errors}
              onRepair={actions.applyEdit}
              onShowBlock={showBlock}
            />
          )}
          <BlockCanvas>
            {(size) =>
              blocks.length === 0 ? (
                <EmptyProgram onAddCard={actions.appendCard} />
              ) : (
                <BlockEditor
                  ref={editorRef}
                  blocks={blocks}
                  newBlockIds={newBlockIds}
                  errors={errors}
                  driveProgress={driveProgress}
                  isLocked={isLocked}
                  isSheetOpen={selectedBlock !== undefined}
                  size={size}
                  actions={actions}
                  onSelect={setSelectedBlockId}
                />
              )
            }
          </BlockCanvas>
        </View>
        {isWide && (
          <SidePane
            program={program}
            tab={sidePaneTab}
            onTabChange={setSidePaneTab}
            onDriveProgress={setDriveProgress}
          />
        )}
      </View>
      <BlockSheet
        blocks={blocks}
        block={selectedBlock}
        actions={actions}
        onClose={() => setSelectedBlockId(null)}
      />
      <RenameSheet program={isRenaming ? program : null} onClose={() => setIsRenaming(false)} />
    </Screen>
  );
}
