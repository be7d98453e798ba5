import type { CardDef } from '../cards/card-def';
import { i18n } from '../i18n/i18n';
import type { EditResult } from '../program/program-state';
import { findCardInRecords } from './read-card-tag';
import type { TagWriteResult } from './write-card-tag';

export type ScanResult =
  { status: EditResult; card: CardDef } | { status: 'unknown-card' | 'unreadable' | 'failed' };

export type WriteResult = TagWriteResult | { status: 'failed' };

interface ResultText {
  title: string;
  message?: string;
}

export function describeScanResult(result: ScanResult): ResultText {
  switch (result.status) {
    case 'applied':
      return { title: i18n.t('nfc.added', { label: result.card.label }) };
    case 'block-limit':
    case 'code-locked':
      return {
        title: i18n.t('nfc.notAdded', { label: result.card.label }),
        message: i18n.t(`common.editRefused.${result.status}`),
      };
    case 'unknown-card':
      return { title: i18n.t('common.cardNotRecognized'), message: i18n.t('nfc.unknownCardHint') };
    case 'unreadable':
    case 'failed':
      return {
        title: i18n.t(`nfc.${result.status}.title`),
        message: i18n.t(`nfc.${result.status}.message`),
      };
  }
}

export function describeWriteResult(result: WriteResult, { label }: CardDef): ResultText {
  if (result.status === 'failed') return describeScanResult(result);
  const title = i18n.t(`nfc.write.${result.status}.title`);
  if (result.status !== 'occupied') {
    return { title, message: i18n.t(`nfc.write.${result.status}.message`, { label }) };
  }
  const oldCard = findCardInRecords(result.records);
  const message = oldCard
    ? i18n.t('nfc.write.occupied.byCard', { label, oldLabel: oldCard.label })
    : i18n.t('nfc.write.occupied.byOtherContent', { label });
  return { title, message };
}
