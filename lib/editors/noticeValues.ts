import type { AdminNotice, NoticeRequest } from '@/lib/api/editors';
import { formatIsoDate, formatTime } from '@/lib/format';

import { parseClockTime } from './clockTime';

export interface NoticeValues extends Pick<
  AdminNotice,
  'title' | 'titleEn' | 'body' | 'bodyEn' | 'isFeatured'
> {
  linkUrl: string;
  /** False publishes the notice as it is saved. */
  hasPublicationTime: boolean;
  /** Both are in Seoul time. */
  publicationDate: string;
  publicationTime: string;
}

const NEW_NOTICE_VALUES: NoticeValues = {
  title: '',
  titleEn: '',
  body: '',
  bodyEn: '',
  isFeatured: false,
  linkUrl: '',
  hasPublicationTime: false,
  publicationDate: '',
  publicationTime: '09:00',
};

export function createNoticeValues(notice: AdminNotice | null): NoticeValues {
  if (!notice) return NEW_NOTICE_VALUES;
  const { id, isPinned, publishedAt, ...fields } = notice;
  return {
    ...fields,
    linkUrl: notice.linkUrl ?? '',
    hasPublicationTime: true,
    publicationDate: formatIsoDate(publishedAt),
    publicationTime: formatTime(publishedAt, 'ko'),
  };
}

/** Undefined lets the server use its own clock for a new notice, and keep an unchanged time. */
function getPublishedAt(values: NoticeValues, notice: AdminNotice | null): string | undefined {
  if (!values.hasPublicationTime) return notice ? new Date().toISOString() : undefined;
  const time = parseClockTime(values.publicationTime);
  const saved = createNoticeValues(notice);
  const isUnchanged =
    saved.publicationDate === values.publicationDate && saved.publicationTime === time;
  return isUnchanged ? undefined : `${values.publicationDate}T${time}:00+09:00`;
}

export function createNoticeRequest(
  values: NoticeValues,
  notice: AdminNotice | null,
): NoticeRequest {
  const { hasPublicationTime, publicationDate, publicationTime, ...fields } = values;
  return {
    ...fields,
    linkUrl: values.linkUrl.trim() || null,
    publishedAt: getPublishedAt(values, notice),
  };
}

export function isHttpsUrl(text: string): boolean {
  return /^https:\/\/\S+\.\S+$/i.test(text.trim());
}
