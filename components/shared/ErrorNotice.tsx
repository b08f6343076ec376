import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '@/hooks/app/useErrorMessage';

import InlineNotice from './InlineNotice';

interface ErrorNoticeProps {
  /** Nothing is drawn while it is null. */
  error: unknown;
  onRetry?: () => unknown;
  className?: string;
}

/** A failed save or refresh, beside content that stays on screen. */
export default function ErrorNotice({ error, onRetry, className }: ErrorNoticeProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  if (!error) return null;
  return (
    <InlineNotice
      tone="danger"
      message={getErrorMessage(error)}
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
      className={className}
    />
  );
}
