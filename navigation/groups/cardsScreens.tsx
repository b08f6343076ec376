import { RootStack } from '@/navigation/RootStack';
import AutoTopupScreen from '@/screens/cards/AutoTopupScreen';
import BalanceTransferScreen from '@/screens/cards/BalanceTransferScreen';
import BuyCardScreen from '@/screens/cards/BuyCardScreen';
import CardDetailScreen from '@/screens/cards/CardDetailScreen';
import CardResultScreen from '@/screens/cards/CardResultScreen';
import CashOutScreen from '@/screens/cards/CashOutScreen';
import ClosedCardsScreen from '@/screens/cards/ClosedCardsScreen';
import PaymentMethodsScreen from '@/screens/cards/PaymentMethodsScreen';
import RegisterCardScreen from '@/screens/cards/RegisterCardScreen';
import TopupScreen from '@/screens/cards/TopupScreen';

export const cardsScreens = (
  <RootStack.Group>
    <RootStack.Screen name="AutoTopup" component={AutoTopupScreen} />
    <RootStack.Screen name="BalanceTransfer" component={BalanceTransferScreen} />
    <RootStack.Screen name="BuyCard" component={BuyCardScreen} />
    <RootStack.Screen name="CardDetail" component={CardDetailScreen} />
    <RootStack.Screen name="CardResult" component={CardResultScreen} />
    <RootStack.Screen name="CashOut" component={CashOutScreen} />
    <RootStack.Screen name="ClosedCards" component={ClosedCardsScreen} />
    <RootStack.Screen name="PaymentMethods" component={PaymentMethodsScreen} />
    <RootStack.Screen name="RegisterCard" component={RegisterCardScreen} />
    <RootStack.Screen name="Topup" component={TopupScreen} />
  </RootStack.Group>
);
