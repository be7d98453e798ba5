import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { getCard } from '@/lib/cards/deck';
import { findRepair } from '@/lib/program/find-repair';
import type { Block } from '@/lib/program/program';
import type { ValidationError } from '@/lib/program/validate-program';
import type { BlockEdit } from './use-block-actions';

const COLLAPSED_ERROR_COUNT = 1;

interface ValidationBannerProps {
  blocks: readonly Block[];
  errors: readonly ValidationError[];
  onRepair: (edit: BlockEdit) => void;
  onShowBlock: (index: number) => void;
}

export function ValidationBanner({
  blocks,
  errors,
  onRepair,
  onShowBlock,
}: ValidationBannerProps): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const extraErrorCount = errors.length - COLLAPSED_ERROR_COUNT;

  return (
    <View className="max-h-[45%]">
      <ScrollView contentContainerClassName="gap-2 px-4 pb-0.5">
        {errors.slice(0, isExpanded ? undefined : COLLAPSED_ERROR_COUNT).map((error) => {
          const { errorCode, position } = error;
          const { label } = getCard(blocks[position - 1]!.cardId);
          const repair = findRepair(error);
          return (
            <Banner
              key={`${errorCode}-${position}`}
              message={t(`builder.error.${errorCode}`, { position, label })}
              action={
                repair
                  ? { label: t('builder.repair'), onPress: () => onRepair(repair) }
                  : { label: t('builder.showBlock'), onPress: () => onShowBlock(position - 1) }
              }
            />
          );
        })}
        {extraErrorCount > 0 && (
          <Button
            variant="ghost"
            size="regular"
            isCompact
            className="-mt-2"
            icon={isExpanded ? ChevronUp : ChevronDown}
            label={
              isExpanded
                ? t('builder.fewerProblems')
                : t('builder.moreProblems', { count: extraErrorCount })
            }
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </ScrollView>
    </View>
  );
}
