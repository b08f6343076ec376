import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { BottomSheet, ErrorNotice, InlineNotice, ListRow, RowGroup } from '@/components/shared';
import { useDeviceServices } from '@/hooks/app/useDeviceServices';
import { useColorTokens } from '@/hooks/shared/useColorTokens';
import type { PhotoSource, PickedFile } from '@/lib/device/types';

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
  const picking = useMutation({
    mutationFn: (source: PhotoSource) => photos.pickPhoto(source, maxWidth),
    onSuccess(result) {
      if (result.status === 'granted' && result.value) saving.mutate(result.value);
    },
  });
  const isBusy = picking.isPending || saving.isPending;

  return (
    <BottomSheet {...sheetProps}>
      {picking.data?.status === 'denied' && (
        <InlineNotice
          message={t('account.photo.cameraDenied')}
          action={{ label: t('account.openSettings'), onPress: system.openSettings }}
        />
      )}
      {picking.isSuccess && picking.data.status === 'unavailable' && (
        <InlineNotice message={t(`account.photo.unavailable.${picking.variables}`)} />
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
            isDisabled={isBusy}
            onPress={() => picking.mutate(source)}
          />
        ))}
        {hasPhoto && (
          <ListRow
            icon="trash-2"
            tone="danger"
            title={t('account.photo.remove')}
            isDisabled={isBusy}
            hasChevron={false}
            onPress={() => saving.mutate(null)}
          />
        )}
      </RowGroup>
    </BottomSheet>
  );
}
