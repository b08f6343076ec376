/** The subjects of the audit log, in the order of its filter. */
export const AUDIT_RESOURCE_STYLES = [
  { resource: 'user', icon: 'user', tone: 'secondary' },
  { resource: 'card', icon: 'lock', tone: 'danger' },
  { resource: 'cash_out', icon: 'send', tone: 'primary' },
  { resource: 'payment', icon: 'corner-up-left', tone: 'danger' },
  { resource: 'store', icon: 'map-pin', tone: 'success' },
  { resource: 'menu_item', icon: 'coffee', tone: 'primary' },
  { resource: 'order', icon: 'clipboard', tone: 'neutral' },
  { resource: 'store_payment', icon: 'maximize', tone: 'neutral' },
  { resource: 'store_topup', icon: 'plus', tone: 'success' },
  { resource: 'coupon_template', icon: 'tag', tone: 'reward' },
  { resource: 'coupon_event', icon: 'gift', tone: 'reward' },
  { resource: 'card_batch', icon: 'credit-card', tone: 'secondary' },
  { resource: 'notice', icon: 'volume-2', tone: 'secondary' },
  { resource: 'level_benefit', icon: 'award', tone: 'reward' },
] as const;
