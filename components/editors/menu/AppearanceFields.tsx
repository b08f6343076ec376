import { useStore } from '@tanstack/react-form';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, MenuImage, ScalePressable, SurfaceCard } from '@/components/shared';
import { MENU_TINTS, type MenuTint } from '@/constants/tones';
import { useColorTokens } from '@/hooks/shared/useColorTokens';
import { MENU_ITEM_TINTS, type MenuItemValues } from '@/lib/editors/menuItemValues';

import type { EditorForm } from '../useEditorForm';
import MenuPhotoSheet from './MenuPhotoSheet';

function TintPicker({ value, onChange }: { value: MenuTint; onChange: (tint: MenuTint) => void }) {
  const { t } = useTranslation();
  const colors = useColorTokens();
  return (
    <View
      role="radiogroup"
      aria-label={t('admin.fields.tint')}
      className="flex-row justify-center gap-2 py-2"
    >
      {MENU_ITEM_TINTS.map((tint) => (
        <ScalePressable
          key={tint}
          role="radio"
          aria-label={t(`admin.tints.${tint}`)}
          aria-checked={tint === value}
          haptic="selection"
          onPress={() => onChange(tint)}
          className={`h-11 w-11 rounded-full border-2 p-[3px] ${tint === value ? 'border-primary' : 'border-transparent'}`}
        >
          <View
            className="flex-1 rounded-full border border-border-strong/40"
            style={{ backgroundColor: colors[MENU_TINTS[tint]] }}
          />
        </ScalePressable>
      ))}
    </View>
  );
}

/** The photo on its background, as the menu shows it. */
export default function AppearanceFields({ form }: { form: EditorForm<MenuItemValues> }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const image = useStore(form.store, ({ values }) => values.image);
  const tint = useStore(form.store, ({ values }) => values.tint);
  return (
    <SurfaceCard isPadded={false}>
      <View className="overflow-hidden rounded-t-card">
        <MenuImage imageUrl={image.imageUrl} tint={tint} size={148} isWide />
        <Button
          label={t('admin.fields.imageName')}
          accessibilityLabel={t('editors.menu.photo')}
          icon="camera"
          variant="outline"
          size="pill"
          className="absolute right-2.5 top-2.5"
          onPress={() => setIsSheetOpen(true)}
        />
      </View>
      <form.Field name="tint">
        {(field) => <TintPicker value={tint} onChange={field.handleChange} />}
      </form.Field>
      <form.Field name="image">
        {(field) => (
          <MenuPhotoSheet
            isOpen={isSheetOpen}
            onClose={() => setIsSheetOpen(false)}
            title={t('editors.menu.photo')}
            image={image}
            onChange={field.handleChange}
          />
        )}
      </form.Field>
    </SurfaceCard>
  );
}
