import type { Schema } from '@/lib/api/types';
import type { OptionGroup } from '@/lib/catalog/types';
import type { MenuImageValues, OptionChoiceValues, OptionGroupValues } from '@/types/optionValues';

export const OPTION_CONTROLS = ['chips', 'segments', 'stepper'] as const;
export const NO_IMAGE: MenuImageValues = { imageName: null, imageUrl: null, thumbnailUrl: null };

export function createChoiceValues(id: string): OptionChoiceValues {
  return { id, name: '', nameEn: '', price: null, ...NO_IMAGE };
}

export function createGroupValues(createId: () => string): OptionGroupValues {
  const defaultChoiceId = createId();
  return {
    id: createId(),
    name: '',
    nameEn: '',
    control: 'chips',
    defaultChoiceId,
    condition: null,
    choices: [createChoiceValues(defaultChoiceId), createChoiceValues(createId())],
  };
}

/** The group as a member's app receives it. */
export function convertToOptionGroup(group: OptionGroupValues): OptionGroup {
  const choices = group.choices.map((choice) => ({ ...choice, price: choice.price ?? 0 }));
  return { ...group, choices };
}

export function createGroupRequest(values: OptionGroupValues): Schema<'OptionGroupRequest'> {
  const group = convertToOptionGroup(values);
  return {
    ...group,
    choices: group.choices.map(({ imageUrl, thumbnailUrl, ...choice }) => choice),
  };
}

/** Replaces the group that has the id of `group`, or appends it. */
export function upsertGroup(groups: OptionGroupValues[], group: OptionGroupValues) {
  if (!groups.some(({ id }) => id === group.id)) return [...groups, group];
  return groups.map((candidate) => (candidate.id === group.id ? group : candidate));
}

/** Options are resolved in order, so a group can depend only on a choice of an earlier group. */
export function listConditionCandidates(groups: OptionGroupValues[], groupId: string) {
  const index = groups.findIndex(({ id }) => id === groupId);
  const earlierGroups = index < 0 ? groups : groups.slice(0, index);
  return earlierGroups.flatMap((group) => group.choices.map((choice) => ({ group, choice })));
}

export function findConditionChoice(
  groups: OptionGroupValues[],
  { id, condition }: Pick<OptionGroupValues, 'id' | 'condition'>,
): OptionChoiceValues | undefined {
  return listConditionCandidates(groups, id).find(
    ({ group, choice }) => group.id === condition?.groupId && choice.id === condition.choiceId,
  )?.choice;
}

/** True once the choice that `group` depends on was removed, or moved after it. */
export function hasInvalidCondition(
  groups: OptionGroupValues[],
  group: Pick<OptionGroupValues, 'id' | 'condition'>,
): boolean {
  return group.condition !== null && !findConditionChoice(groups, group);
}

/** A choice's photo shows the item that it belongs to, so a copy has none. */
export function copyGroups(groups: OptionGroup[]): OptionGroupValues[] {
  return groups.map((group) => ({
    ...group,
    choices: group.choices.map((choice) => ({ ...choice, ...NO_IMAGE })),
  }));
}
