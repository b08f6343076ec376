const GIFT_LINK_PATTERN = /\/g\/([\w-]+)\/?(?:[?#]|$)/;

/** Returns the claim code of `https://<host>/g/<code>` or `hanjan://g/<code>`, else null. */
export function parseGiftLink(url: string): string | null {
  return GIFT_LINK_PATTERN.exec(url)?.[1] ?? null;
}
