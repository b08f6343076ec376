import type { CouponTemplate, CouponTemplateRequest } from '@/lib/api/editors';

export interface TemplateValues extends Pick<CouponTemplate, 'name' | 'nameEn' | 'kind'> {
  /** The discount, or the price cap of a free drink, which has none while this is null or 0. */
  value: number | null;
  validDayCount: number | null;
  level: NonNullable<CouponTemplate['level']> | 'none';
}

export function createTemplateValues(template: CouponTemplate | null): TemplateValues {
  if (!template)
    return {
      name: '',
      nameEn: '',
      kind: 'amount_off',
      value: null,
      validDayCount: 30,
      level: 'none',
    };
  const { name, nameEn, kind, value, validDayCount, level } = template;
  return { name, nameEn, kind, value: value || null, validDayCount, level: level ?? 'none' };
}

export function createTemplateRequest(values: TemplateValues): CouponTemplateRequest {
  return {
    ...values,
    value: values.value ?? 0,
    validDayCount: values.validDayCount ?? 0,
    level: values.level === 'none' ? null : values.level,
  };
}

export function getCouponSource({
  isStampTemplate,
  level,
}: Pick<CouponTemplate, 'isStampTemplate' | 'level'>) {
  if (isStampTemplate) return 'stamp';
  return level ? 'level' : 'event';
}
