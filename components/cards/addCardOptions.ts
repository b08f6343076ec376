export const ADD_CARD_OPTIONS = [
  {
    route: 'RegisterCard',
    icon: 'hash',
    tone: 'secondary',
    titleKey: 'cards.register.title',
    hintKey: 'cards.list.registerHint',
  },
  {
    route: 'BuyCard',
    icon: 'smartphone',
    tone: 'primary',
    titleKey: 'cards.buy.title',
    hintKey: 'cards.list.buyHint',
  },
] as const;
