import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AccountRoutes } from './account';
import type { AdminRoutes } from './admin';
import type { CardsRoutes } from './cards';
import type { CatalogRoutes } from './catalog';
import type { CounterRoutes } from './counter';
import type { CouponsRoutes } from './coupons';
import type { EditorsRoutes } from './editors';
import type { GiftsRoutes } from './gifts';
import type { OrdersRoutes } from './orders';
import type { StaffRoutes } from './staff';
import type { SignInRoutes } from './signIn';

export type MemberTabParamList = {
  Home: undefined;
  Order: undefined;
  Cards: undefined;
  MyPage: undefined;
};

export type StaffTabParamList = {
  OrderBoard: undefined;
  Counter: undefined;
  SoldOut: undefined;
  Admin: undefined;
  MyPage: undefined;
};

type TabRoutes = {
  MemberTabs: NavigatorScreenParams<MemberTabParamList> | undefined;
  StaffTabs: NavigatorScreenParams<StaffTabParamList> | undefined;
};

export type RootStackParamList = TabRoutes &
  SignInRoutes &
  AccountRoutes &
  AdminRoutes &
  CardsRoutes &
  CatalogRoutes &
  CounterRoutes &
  CouponsRoutes &
  EditorsRoutes &
  GiftsRoutes &
  OrdersRoutes &
  StaffRoutes;

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Types useNavigation() by declaration merging.
    interface RootParamList extends RootStackParamList {}
  }
}
