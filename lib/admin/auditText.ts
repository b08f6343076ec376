import type { TFunction } from 'i18next';

import type { AuditChange, AuditEntry, AuditFilter } from '@/lib/api/admin';
import { WEEKDAYS } from '@/lib/catalog/hours';
import {
  formatDateTime,
  type FormatLanguage,
  formatNumber,
  formatSignedWon,
  formatWon,
} from '@/lib/format';

export type AuditResource = NonNullable<AuditFilter['resource']>;

interface TextContext {
  t: TFunction;
  language: FormatLanguage;
}

export interface ChangeText {
  label: string;
  value: string;
  /** Null when the action replaced no earlier value. */
  oldValue: string | null;
}

const WON_FIELDS = ['amount', 'total', 'price', 'value'];
const COORDINATE_FIELDS = ['lat', 'lng'];
const TIME_FIELDS = ['pausedUntil', 'publishedAt'];
/** The sentence of the entry already says it. */
const OMITTED_FIELDS = ['archivedAt'];

/** The translation keys under which each enum field's values are named. */
const ENUM_KEY_PREFIXES: Record<string, string | undefined> = {
  role: 'admin.roles',
  status: 'orders.status',
  audience: 'admin.events.audiences',
  design: 'cards.designs',
  allergens: 'catalog.allergen',
  badge: 'common.badge',
  kind: 'admin.kinds',
  tint: 'admin.tints',
};

function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

function isEmptyValue(value: unknown): boolean {
  return value === null || value === '' || (Array.isArray(value) && value.length === 0);
}

function describeWeeklyHours(hours: Record<string, unknown>, { t }: TextContext): string {
  const lines = WEEKDAYS.map((weekday) => {
    const dailyHours = hours[weekday];
    const range = isRecord(dailyHours)
      ? t('catalog.hours.range', dailyHours)
      : t('catalog.hours.closedDay');
    return `${t(`catalog.weekday.${weekday}`)} ${range}`;
  });
  return lines.join('\n');
}

/** An option group with its choices, or one choice with its price. */
function describeOption(option: Record<string, unknown>, context: TextContext): string {
  const name = String(context.language === 'en' ? option.name_en : option.name);
  if (Array.isArray(option.choices))
    return `${name} (${describeValue('choices', option.choices, context)})`;
  return option.price ? `${name} ${formatSignedWon(Number(option.price), context.language)}` : name;
}

function describeNumber(field: string, value: number, { language }: TextContext): string {
  if (WON_FIELDS.includes(field)) return formatWon(value, language);
  if (field === 'stampChange') return value < 0 ? `−${-value}` : `+${value}`;
  return COORDINATE_FIELDS.includes(field) ? String(value) : formatNumber(value);
}

function describeValue(field: string, value: unknown, context: TextContext): string {
  const { t, language } = context;
  if (isEmptyValue(value)) return t('admin.audit.none');
  if (typeof value === 'boolean') return t(value ? 'admin.audit.yes' : 'admin.audit.no');
  if (typeof value === 'number') return describeNumber(field, value, context);
  if (Array.isArray(value))
    return value
      .map((item) => describeValue(field, item, context))
      .join(field === 'options' ? '\n' : ', ');
  if (isRecord(value))
    return field === 'hours' ? describeWeeklyHours(value, context) : describeOption(value, context);

  const text = String(value);
  if (TIME_FIELDS.includes(field)) return formatDateTime(text, language);
  const keyPrefix = ENUM_KEY_PREFIXES[field];
  return keyPrefix ? t(`${keyPrefix}.${text}`, text) : text;
}

function describeChange(
  { name, value, isUpdate, oldValue }: AuditChange,
  context: TextContext,
): ChangeText {
  const { t } = context;
  // A stored image's file name means nothing to a reader.
  const isImage = name === 'imageName';
  return {
    label: t(`admin.fields.${name}`, t('admin.audit.otherField')),
    value: describeValue(name, isImage && value ? t('admin.audit.newImage') : value, context),
    oldValue: isUpdate
      ? describeValue(name, isImage && oldValue ? t('admin.audit.oldImage') : oldValue, context)
      : null,
  };
}

export function describeChanges({ changes }: AuditEntry, context: TextContext): ChangeText[] {
  return changes
    .filter(
      ({ name, value, isUpdate }) =>
        !OMITTED_FIELDS.includes(name) && (isUpdate || !isEmptyValue(value)),
    )
    .map((change) => describeChange(change, context));
}
