import { useState } from 'react';

import { Icon, RowGroup } from '@/components/shared';
import type { Card } from '@/lib/api/cards';

import CardBalanceRow from './CardBalanceRow';
import CardPickerSheet from './CardPickerSheet';

interface CardPickerProps {
  cards: readonly Card[];
  selectedCard: Card;
  onChange: (cardId: string) => void;
}

/** The chosen card with its balance. With more than one card, a press offers the others. */
export default function CardPicker({ cards, selectedCard, onChange }: CardPickerProps) {
  const [isOpen, setIsOpen] = useState(false);
  const hasChoice = cards.length > 1;
  return (
    <>
      <RowGroup>
        <CardBalanceRow
          card={selectedCard}
          trailing={hasChoice && <Icon name="chevron-down" size={18} color="textMuted" />}
          onPress={hasChoice ? () => setIsOpen(true) : undefined}
        />
      </RowGroup>
      <CardPickerSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        cards={cards}
        value={selectedCard.id}
        onChange={onChange}
      />
    </>
  );
}
