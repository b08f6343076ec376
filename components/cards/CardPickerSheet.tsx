import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CardThumbnail, OptionPickerSheet } from '@/components/shared';
import { useCardCaption, useCardName } from '@/hooks/cards/useCardName';
import type { Card } from '@/lib/api/cards';

interface CardPickerSheetProps {
  isOpen: boolean;
  onClose: () => void;
  cards: readonly Card[];
  value: string | null;
  onChange: (cardId: string) => void;
  footer?: ReactNode;
}

/** A frozen card is listed with the reason, and cannot be chosen. */
export default function CardPickerSheet({ cards, ...sheetProps }: CardPickerSheetProps) {
  const { t } = useTranslation();
  const getCardCaption = useCardCaption();
  const getCardName = useCardName();
  const options = cards.map((card) => {
    const isFrozen = card.status === 'frozen';
    return {
      value: card.id,
      label: getCardName(card),
      description: isFrozen ? t('common.card.frozen') : getCardCaption(card),
      leading: <CardThumbnail design={card.design} width={56} />,
      isDisabled: isFrozen,
    };
  });
  return <OptionPickerSheet {...sheetProps} title={t('cards.picker.title')} options={options} />;
}
