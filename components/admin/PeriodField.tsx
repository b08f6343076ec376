import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import FieldRow from '@/components/editors/FieldRow';
import { FieldGroup, FilterPill, TextField, useBoundField } from '@/components/shared';
import {
  findPreset,
  formatTypedDate,
  getPresetPeriod,
  type Period,
  PERIOD_PRESETS,
} from '@/lib/admin/periods';

export default function PeriodField() {
  const { t } = useTranslation();
  const { value: period, onChange, error } = useBoundField<Period>();
  const selectedPreset = findPreset(period);
  return (
    <FieldGroup label={t('admin.period.label')} error={error}>
      <View
        role="radiogroup"
        aria-label={t('admin.period.label')}
        className="mb-3.5 flex-row flex-wrap gap-2"
      >
        {PERIOD_PRESETS.map((preset) => (
          <FilterPill
            key={preset}
            label={t(`admin.period.presets.${preset}`)}
            isSelected={preset === selectedPreset}
            onPress={() => onChange(getPresetPeriod(preset))}
          />
        ))}
      </View>
      <FieldRow>
        {(['startDate', 'endDate'] as const).map((name) => (
          <TextField
            key={name}
            label={t(`admin.period.${name}`)}
            value={period[name]}
            onChangeText={(text) => onChange({ ...period, [name]: formatTypedDate(text) })}
            placeholder="YYYY-MM-DD"
            inputMode="numeric"
          />
        ))}
      </FieldRow>
    </FieldGroup>
  );
}
