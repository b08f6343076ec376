import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, IconButton, ListRow, RowGroup } from '@/components/shared';
import { useCardName } from '@/hooks/cards/useCardName';
import type { CardDetail, CardRefusal } from '@/lib/api/cards';
import { formatCardNumber } from '@/lib/format';

import DeleteCardDialog from './DeleteCardDialog';
import RenameCardSheet from './RenameCardSheet';

type Overlay = 'menu' | 'rename' | 'delete';

interface MenuRowsProps {
  card: CardDetail;
  onChangeOverlay: (overlay: Overlay | null) => void;
}

function MenuRows({ card, onChangeOverlay }: MenuRowsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getCardName = useCardName();
  const { refusals } = card;

  function getRefusalProps(refusal: CardRefusal) {
    return refusal ? { isDisabled: true, subtitle: t(`apiErrors.${refusal}`) } : {};
  }

  function openScreen(name: 'BalanceTransfer' | 'CashOut') {
    onChangeOverlay(null);
    navigation.navigate(name, { cardId: card.id });
  }

  return (
    <RowGroup isPlain>
      <ListRow
        icon="edit-2"
        title={t('cards.detail.rename')}
        subtitle={getCardName(card)}
        onPress={() => onChangeOverlay('rename')}
      />
      <ListRow
        icon="log-out"
        title={t('cards.transfer.title')}
        subtitle={t('cards.transfer.menuHint')}
        {...getRefusalProps(refusals.transfer)}
        onPress={() => openScreen('BalanceTransfer')}
      />
      <ListRow
        icon="send"
        title={t('cards.cashOut.title')}
        subtitle={t('cards.cashOut.menuHint')}
        // The cash-out screen has the meter of how much more must be spent.
        {...(refusals.cashOut !== 'CASH_OUT_NOT_ELIGIBLE' && getRefusalProps(refusals.cashOut))}
        onPress={() => openScreen('CashOut')}
      />
      <ListRow
        icon="trash-2"
        tone="danger"
        title={t('cards.detail.delete')}
        titleColor="danger"
        subtitle={t('cards.detail.deleteHint')}
        {...getRefusalProps(refusals.delete)}
        onPress={() => onChangeOverlay('delete')}
      />
    </RowGroup>
  );
}

/** The header button of card detail, with the less frequent actions. */
export default function CardMenu({ card }: { card: CardDetail }) {
  const { t } = useTranslation();
  const [overlay, setOverlay] = useState<Overlay | null>(null);
  const closeOverlay = () => setOverlay(null);
  return (
    <>
      {card.status !== 'closed' && (
        <IconButton
          icon="more-horizontal"
          label={t('cards.detail.more')}
          onPress={() => setOverlay('menu')}
        />
      )}
      <BottomSheet
        isOpen={overlay === 'menu'}
        onClose={closeOverlay}
        title={t('cards.detail.more')}
        subtitle={formatCardNumber(card.number)}
      >
        <MenuRows card={card} onChangeOverlay={setOverlay} />
      </BottomSheet>
      <RenameCardSheet card={card} isOpen={overlay === 'rename'} onClose={closeOverlay} />
      <DeleteCardDialog cardId={card.id} isOpen={overlay === 'delete'} onClose={closeOverlay} />
    </>
  );
}
