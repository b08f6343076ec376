import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton, Tag } from '@/components/shared';
import { useFormatters } from '@/hooks/shared/useFormatters';
import { findConditionChoice } from '@/lib/editors/optionGroups';
import type { OptionChoiceValues, OptionGroupValues } from '@/types/optionValues';

import RecordRow from '../RecordRow';

interface OptionGroupRowProps {
  group: OptionGroupValues;
  groups: OptionGroupValues[];
  onPress: () => void;
  /** Undefined for the first group. */
  onMoveUp?: () => void;
}

function ConditionTag({ choice }: { choice?: OptionChoiceValues }) {
  const { t } = useTranslation();
  const { getLocalizedText } = useFormatters();
  if (!choice) return <Tag tone="danger" label={t('editors.options.invalidCondition')} />;
  return (
    <Tag
      tone="secondary"
      label={t('editors.options.onlyWith', { choice: getLocalizedText(choice, 'name') })}
    />
  );
}

export default function OptionGroupRow({ group, groups, onPress, onMoveUp }: OptionGroupRowProps) {
  const { t } = useTranslation();
  const { formatSignedWon, getLocalizedText } = useFormatters();
  const name = getLocalizedText(group, 'name');

  function describeChoice(choice: OptionChoiceValues) {
    const choiceName = getLocalizedText(choice, 'name');
    return choice.price ? `${choiceName} ${formatSignedWon(choice.price)}` : choiceName;
  }

  return (
    <View className="flex-row items-center gap-3">
      <IconButton
        icon="arrow-up"
        variant="neutral"
        size={34}
        label={t('editors.options.moveUp', { name })}
        isDisabled={!onMoveUp}
        onPress={() => onMoveUp?.()}
      />
      <View className="flex-1">
        <RecordRow
          title={name}
          subtitle={group.choices.map(describeChoice).join(' · ')}
          onPress={onPress}
        >
          {group.condition && <ConditionTag choice={findConditionChoice(groups, group)} />}
        </RecordRow>
      </View>
    </View>
  );
}
