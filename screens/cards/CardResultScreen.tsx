import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  AmountText,
  Button,
  Divider,
  KeyValueRow,
  ResultView,
  Screen,
  ScreenHeader,
  SurfaceCard,
} from '@/components/shared';
import { useCards } from '@/hooks/cards/useCards';
import { useFormatters } from '@/hooks/shared/useFormatters';
import type { RootScreenProps } from '@/types/navigation';
import type { CardsRoutes } from '@/types/navigation/cards';

function ResultFigures({ kind, card, payment }: CardsRoutes['CardResult']) {
  const { t } = useTranslation();
  const { formatDateTime, formatWon } = useFormatters();
  const { data: cardList, isFetching, isError } = useCards();
  // Until the refetch succeeds, the cache has the allowance from before the payment.
  const isAllowanceCurrent = cardList && !isFetching && !isError;
  return (
    <SurfaceCard className="gap-0.5">
      <KeyValueRow
        isEmphasized
        label={kind === 'topup' ? t('cards.result.balanceAfterTopup') : t('cards.result.balance')}
        value={
          <AmountText
            amount={card.balance}
            countFrom={card.balance - (payment?.amount ?? 0)}
            variant="numeralSm"
            color="primary"
          />
        }
      />
      <View className="py-1.5">
        <Divider />
      </View>
      {payment && (
        <>
          <KeyValueRow label={t('cards.paymentMethods.paidWith')} value={payment.methodName} />
          <KeyValueRow label={t('cards.result.paidAt')} value={formatDateTime(payment.paidAt)} />
        </>
      )}
      <KeyValueRow
        label={t('cards.limit.remaining')}
        value={isAllowanceCurrent ? formatWon(cardList.remainingAllowance) : '–'}
      />
    </SurfaceCard>
  );
}

export default function CardResultScreen({ route, navigation }: RootScreenProps<'CardResult'>) {
  const { t } = useTranslation();
  const { formatWon } = useFormatters();
  const { kind, card, payment } = route.params;
  const footer = (
    <View className="flex-row flex-wrap-reverse gap-2.5">
      <Button
        label={t('cards.result.done')}
        variant="neutral"
        className="min-w-24 grow"
        onPress={() => navigation.goBack()}
      />
      <Button
        label={t('cards.result.order')}
        className="grow"
        onPress={() => navigation.popTo('MemberTabs', { screen: 'Order' })}
      />
    </View>
  );
  return (
    <Screen header={<ScreenHeader isClose />} footer={footer}>
      <ResultView
        cardDesign={card.design}
        title={t(`cards.result.titles.${kind}`, { amount: payment && formatWon(payment.amount) })}
        message={t('cards.result.message', { name: card.name })}
      >
        <ResultFigures {...route.params} />
      </ResultView>
    </Screen>
  );
}
