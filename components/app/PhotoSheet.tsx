import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { BottomSheet, ErrorNotice, InlineNotice, ListRow, RowGroup } from '@/components/shared';
import { useDeviceServices } from '@/hooks/app/useDeviceServices';
import { useColorTokens } from '@/hooks/shared/useColorTokens';
import type { PermissionFailure, PhotoSource, PickedFile } from '@/lib/device/types';

const SOURCES = [
  { source: 'camera', icon: 'camera' },
  { source: 'gallery', icon: 'image' },
] as const;

interface PhotoSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  /** In pixels. */
  maxWidth: number;
  hasPhoto: boolean;
  /** Receives null to remove the photo. */
  savePhoto: (photo: PickedFile | null) => Promise<unknown>;
}

/** Stays open until `savePhoto` resolves, so that a failed upload can be retried. */
export default function PhotoSheet({
  maxWidth,
  hasPhoto,
  savePhoto,
  ...sheetProps
}: PhotoSheetProps) {
  const { t } = useTranslation();
  const colors = useColorTokens();
  const { photos, system } = useDeviceServices();
  const saving = useMutation({ mutationFn: savePhoto, onSuccess: () => sheetProps.onClose() });
  const [failure, setFailure] = useState<{ source: PhotoSource; status: PermissionFailure }>();

  async function pickPhoto(source: PhotoSource) {
    const result = await photos.pickPhoto(source, maxWidth);
    setFailure(result.status === 'granted' ? undefined : { source, status: result.status });
    if (result.status === 'granted' && result.value) saving.mutate(result.value);
  }

  return (
    <BottomSheet {...sheetProps}>
      {failure?.status === 'denied' && (
        <InlineNotice
          message={t('account.photo.cameraDenied')}
          action={{ label: t('account.openSettings'), onPress: system.openSettings }}
        />
      )}
      {failure?.status === 'unavailable' && (
        <InlineNotice message={t(`account.photo.unavailable.${failure.source}`)} />
      )}
      {saving.isError && (
        <ErrorNotice error={saving.error} onRetry={() => saving.mutate(saving.variables)} />
      )}
      {saving.isPending && (
        <ActivityIndicator aria-label={t('account.photo.saving')} color={colors.primary} />
      )}
      <RowGroup isPlain>
        {SOURCES.map(({ source, icon }) => (
          <ListRow
            key={source}
            icon={icon}
            title={t(`account.photo.${source}`)}
            isDisabled={saving.isPending}
            onPress={() => void pickPhoto(source)}
          />
        ))}
        {hasPhoto && (
          <ListRow
            icon="trash-2"
            tone="danger"
            title={t('account.photo.remove')}
            isDisabled={saving.isPending}
            hasChevron={false}
            onPress={() => saving.mutate(null)}
          />
        )}
      </RowGroup>
    </BottomSheet>
  );
}
