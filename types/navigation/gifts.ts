export type GiftListTab = 'received' | 'sent';

export type GiftsRoutes = {
  GiftCompose: { cardId?: string } | undefined;
  GiftClaim: { claimCode: string };
  GiftList: { tab?: GiftListTab } | undefined;
};
