import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, IconTile, ScalePressable, type IconName } from '@/components/shared';
import type { Tone } from '@/constants/tones';
import { FIXED_BOX_FONT_SCALE } from '@/constants/typography';
import { useErrorMessage } from '@/hooks/app/useErrorMessage';
import { useSetMainCard } from '@/hooks/cards/useCardMutations';
import type { CardDetail, CardRefusal } from '@/lib/api/cards';
import { showToast } from '@/stores/toastStore';

import CardFreezeDialog, { type FreezeAction } from './CardFreezeDialog';

interface ActionButtonProps {
  label: string;
  icon: IconName;
  tone: Tone;
  /** An unavailable action stays pressable, to say why. */
  refusal?: CardRefusal;
  onPress: () => void;
}

function ActionButton({ label, icon, tone, refusal, onPress }: ActionButtonProps) {
  const { t } = useTranslation();
  const reason = refusal ? t(`apiErrors.${refusal}`) : undefined;
  return (
    <ScalePressable
      aria-label={label}
      accessibilityHint={reason}
      onPress={reason ? () => showToast(reason, 'info') : onPress}
      className="flex-1 items-center gap-1.5"
    >
      <View style={{ opacity: reason ? 0.45 : 1 }}>
        <IconTile icon={icon} tone={reason ? 'neutral' : tone} size={48} isRound />
      </View>
      <AppText
        variant="captionStrong"
        color={reason ? 'textMuted' : 'text'}
        maxFontSizeMultiplier={FIXED_BOX_FONT_SCALE}
        className="text-center"
      >
        {label}
      </AppText>
    </ScalePressable>
  );
}

function SetMainButton({ card }: { card: CardDetail }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const setMainCard = useSetMainCard();

  function handlePress() {
    if (card.isMain) return showToast(t('cards.detail.alreadyMain'), 'info');
    setMainCard.mutate(card.id, {
      onSuccess: () => showToast(t('cards.detail.mainSet')),
      onError: (error) => showToast(getErrorMessage(error), 'error'),
    });
  }

  return (
    <ActionButton
      label={t('cards.detail.setMain')}
      icon="star"
      tone={card.isMain ? 'rewardSolid' : 'reward'}
      refusal={card.refusals.setMain}
      onPress={handlePress}
    />
  );
}

export default function CardActionBar({ card }: { card: CardDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [freezeAction, setFreezeAction] = useState<FreezeAction | null>(null);
  const { id: cardId, refusals } = card;
  const isFrozen = card.status === 'frozen';
  return (
    <View className="mt-1.5 flex-row gap-1">
      <ActionButton
        label={t('cards.detail.topup')}
        icon="plus"
        tone="primarySolid"
        refusal={refusals.topup}
        onPress={() => navigation.navigate('Topup', { cardId })}
      />
      <ActionButton
        label={t('cards.detail.autoTopup')}
        icon="repeat"
        tone="primary"
        // A frozen card's auto top-up can still be turned off.
        refusal={card.autoTopup?.enabled ? null : refusals.topup}
        onPress={() => navigation.navigate('AutoTopup', { cardId })}
      />
      <SetMainButton card={card} />
      <ActionButton
        label={t('cards.detail.gift')}
        icon="gift"
        tone="secondary"
        refusal={refusals.gift}
        onPress={() => navigation.navigate('GiftCompose', { cardId })}
      />
      <ActionButton
        label={isFrozen ? t('cards.detail.unfreeze') : t('cards.detail.freeze')}
        icon={isFrozen ? 'unlock' : 'alert-triangle'}
        tone={isFrozen ? 'success' : 'danger'}
        refusal={refusals.unfreeze}
        onPress={() => setFreezeAction(isFrozen ? 'unfreeze' : 'freeze')}
      />
      <CardFreezeDialog
        cardId={cardId}
        action={freezeAction}
        onClose={() => setFreezeAction(null)}
      />
    </View>
  );
}
