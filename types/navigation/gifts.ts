export type GiftsRoutes = {
  GiftCompose: { cardId?: string } | undefined;
  GiftClaim: { claimCode: string };
  GiftList: undefined;
};
