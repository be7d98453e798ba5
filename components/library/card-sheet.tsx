import { useState, type ReactElement, type ReactNode } from 'react';
import { StickerWriter } from '@/components/nfc/sticker-writer';
import { Sheet } from '@/components/ui/sheet';
import type { CardDef } from '@/lib/cards/card-def';
import { CardDetail } from './card-detail';

interface CardSheetProps {
  card: CardDef | null;
  onClose: () => void;
  renderAddControls: (card: CardDef) => ReactNode;
}

function CardSheetSteps({
  card,
  addControls,
}: {
  card: CardDef;
  addControls: ReactNode;
}): ReactElement {
  const [isWritingSticker, setIsWritingSticker] = useState(false);
  return isWritingSticker ? (
    <StickerWriter card={card} onExit={() => setIsWritingSticker(false)} />
  ) : (
    <CardDetail
      card={card}
      addControls={addControls}
      onWriteSticker={() => setIsWritingSticker(true)}
    />
  );
}

export function CardSheet({ card, onClose, renderAddControls }: CardSheetProps): ReactElement {
  return (
    <Sheet isOpen={card !== null} onClose={onClose} title={card?.label ?? ''}>
      {card && <CardSheetSteps card={card} addControls={renderAddControls(card)} />}
    </Sheet>
  );
}
