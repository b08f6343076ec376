import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Button, CardThumbnail, ListRow, SurfaceCard, Tag } from '@/components/shared';
import { useFormatters } from '@/hooks/shared/useFormatters';
import type { CardBatch } from '@/lib/api/admin';

const STATE_TONES = { created: 'primary', exported: 'reward', confirmed: 'success' } as const;

interface CardBatchCardProps {
  batch: CardBatch;
  onExport: () => Promise<unknown>;
  onConfirm: () => void;
}

function getBatchState({ confirmedAt, exportedAt }: CardBatch): keyof typeof STATE_TONES {
  if (confirmedAt) return 'confirmed';
  return exportedAt ? 'exported' : 'created';
}

export default function CardBatchCard({ batch, onExport, onConfirm }: CardBatchCardProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const state = getBatchState(batch);
  return (
    <SurfaceCard isPadded={false} className="px-4 py-1">
      <ListRow
        title={batch.name}
        subtitle={`${t('admin.batches.cardCount', { count: batch.cardCount })} · ${formatDate(batch.createdAt)}`}
        leading={<CardThumbnail design={batch.design} width={64} />}
        trailing={<Tag label={t(`admin.batches.states.${state}`)} tone={STATE_TONES[state]} />}
      />
      {state !== 'confirmed' && (
        <View className="gap-3 pb-3">
          <AppText variant="bodySmall" color="textMuted">
            {t(`admin.batches.nextSteps.${state}`)}
          </AppText>
          <View className="flex-row flex-wrap gap-2">
            <Button
              label={t('admin.batches.export')}
              icon="download"
              size="small"
              variant={state === 'created' ? 'primary' : 'neutral'}
              onPress={onExport}
              className="grow"
            />
            {state === 'exported' && (
              <Button
                label={t('admin.batches.receipt.action')}
                icon="check"
                size="small"
                onPress={onConfirm}
                className="grow"
              />
            )}
          </View>
        </View>
      )}
    </SurfaceCard>
  );
}
