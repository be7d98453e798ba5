import Nfc from 'lucide-react-native/icons/nfc';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { CodeSnippet } from '@/components/code/code-snippet';
import { CardPicture } from '@/components/printing/card-picture';
import { Button } from '@/components/ui/button';
import { Panel } from '@/components/ui/panel';
import { Text } from '@/components/ui/text';
import type { CardDef } from '@/lib/cards/card-def';
import { fillPythonTemplate } from '@/lib/python/generate-python';
import { ParamSummary } from './param-summary';

const MAX_PICTURE_WIDTH = 120;

interface CardDetailProps {
  card: CardDef;
  /** Follows the description, so that a small phone shows it without scrolling. */
  addControls: ReactNode;
  onWriteSticker: () => void;
}

function DetailSection({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View className="gap-1.5">
      <Text role="heading" className="pl-1 font-extrabold text-muted-foreground">
        {title}
      </Text>
      {children}
    </View>
  );
}

export function CardDetail({ card, addControls, onWriteSticker }: CardDetailProps): ReactElement {
  const { t } = useTranslation();
  const pictureWidth = Math.min(MAX_PICTURE_WIDTH, useWindowDimensions().width * 0.3);

  return (
    <>
      <View className="flex-row items-center gap-4">
        <CardPicture card={card} face="front" width={pictureWidth} />
        <View className="flex-1 gap-1">
          <Text variant="caption">
            {t('library.categoryCard', { category: t(`common.category.${card.category}`) })}
          </Text>
          <Text className="text-lg leading-6">{card.description}</Text>
        </View>
      </View>
      {addControls}
      {card.params.length > 0 && (
        <DetailSection title={t('library.params')}>
          <Panel className="py-1.5">
            {card.params.map((param) => (
              <ParamSummary key={param.key} param={param} />
            ))}
          </Panel>
        </DetailSection>
      )}
      <DetailSection title={t('library.python')}>
        <CodeSnippet code={fillPythonTemplate(card)} />
      </DetailSection>
      <Button
        variant="secondary"
        size="regular"
        icon={Nfc}
        label={t('nfc.write.title')}
        onPress={onWriteSticker}
      />
    </>
  );
}
