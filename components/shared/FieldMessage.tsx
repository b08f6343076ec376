import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/shared/useAnnouncement';

import AppText from './AppText';
import FirstLineIcon from './FirstLineIcon';

interface FieldMessageProps {
  error?: string;
  hint?: string;
}

/** The line under a field: its error, or else its hint. */
export default function FieldMessage({ error, hint }: FieldMessageProps) {
  useAnnouncement(error);

  if (error) {
    return (
      <View role="alert" className="shrink flex-row gap-1.5">
        <FirstLineIcon name="alert-circle" size={14} color="danger" />
        <AppText variant="bodySmallStrong" color="danger" className="shrink">
          {error}
        </AppText>
      </View>
    );
  }
  return hint ? (
    <AppText variant="caption" color="textMuted">
      {hint}
    </AppText>
  ) : null;
}
