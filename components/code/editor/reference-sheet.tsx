import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { CardChip } from '@/components/blocks/card-chip';
import { Panel } from '@/components/ui/panel';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { CAR_REFERENCE, describeArgument } from '@/lib/python/car-reference';
import { CodeSnippet } from '../code-snippet';

interface ReferenceSheetProps {
  isOpen: boolean;
  onInsert: (statement: string) => void;
  onClose: () => void;
}

function ReferenceList({ onInsert }: Pick<ReferenceSheetProps, 'onInsert'>): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Text className="px-1 text-muted-foreground">{t('code.reference.hint')}</Text>
      {CAR_REFERENCE.map(({ category, entries }) => (
        <View key={category} className="gap-2">
          <Text variant="heading" className="px-1 text-lg">
            {t(`common.category.${category}`)}
          </Text>
          {entries.map(({ card, statement }) => (
            <Pressable
              key={card.id}
              role="button"
              aria-label={t('code.reference.insert', { statement })}
              accessibilityHint={card.params.map(describeArgument).join('. ')}
              onPress={() => onInsert(statement)}
              className="active:opacity-60"
            >
              <Panel className="gap-2 p-2.5">
                <View className="flex-row items-center gap-3">
                  <CardChip card={card} isIconOnly />
                  <View className="flex-1">
                    <Text variant="label">{card.label}</Text>
                    {card.params.map((param) => (
                      <Text key={param.key} variant="caption">
                        {describeArgument(param)}
                      </Text>
                    ))}
                  </View>
                </View>
                <CodeSnippet code={statement} />
              </Panel>
            </Pressable>
          ))}
        </View>
      ))}
    </>
  );
}

export function ReferenceSheet({ isOpen, onInsert, onClose }: ReferenceSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('code.reference.title')}>
      <ReferenceList onInsert={onInsert} />
    </Sheet>
  );
}
