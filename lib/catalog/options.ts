import type { MenuItem, OptionChoice, OptionGroup, OptionSelection } from './types';

type ItemWithOptions = Pick<MenuItem, 'price' | 'options' | 'imageUrl' | 'thumbnailUrl'>;

export interface SelectedChoice {
  group: OptionGroup;
  choice: OptionChoice;
}

/**
 * Lists the groups that apply, each with its choice, by the server's rules: an omitted group
 * takes its default, and a group whose condition is not met is dropped.
 */
export function listSelectedChoices(groups: OptionGroup[], selection: OptionSelection) {
  const selectedChoices: SelectedChoice[] = [];
  for (const group of groups) {
    const { condition, choices, defaultChoiceId } = group;
    const isApplicable =
      !condition ||
      selectedChoices.some(
        (earlier) =>
          earlier.group.id === condition.groupId && earlier.choice.id === condition.choiceId,
      );
    const choice =
      choices.find(({ id }) => id === selection[group.id]) ??
      choices.find(({ id }) => id === defaultChoiceId);
    if (isApplicable && choice) selectedChoices.push({ group, choice });
  }
  return selectedChoices;
}

/** The price shown here is a preview; the server's quote decides what is paid. */
export function resolveOptions(item: ItemWithOptions, selection: OptionSelection = {}) {
  const selectedChoices = listSelectedChoices(item.options, selection);
  const choices = selectedChoices.map(({ choice }) => choice);
  const { imageUrl, thumbnailUrl } = choices.filter((choice) => choice.imageUrl).at(-1) ?? item;
  return {
    options: Object.fromEntries(selectedChoices.map(({ group, choice }) => [group.id, choice.id])),
    unitPrice: choices.reduce((sum, choice) => sum + choice.price, item.price),
    description: describeChoices(selectedChoices, 'name'),
    descriptionEn: describeChoices(selectedChoices, 'nameEn'),
    imageUrl,
    thumbnailUrl,
  };
}

/** False once an operator has removed a group or a choice that `selection` names. */
export function isSelectionOffered(item: ItemWithOptions, selection: OptionSelection): boolean {
  return Object.entries(selection).every(([groupId, choiceId]) =>
    item.options.some(
      (group) => group.id === groupId && group.choices.some(({ id }) => id === choiceId),
    ),
  );
}

function describeChoices(selectedChoices: SelectedChoice[], nameField: 'name' | 'nameEn'): string {
  const isZeroCount = ({ group, choice }: SelectedChoice) =>
    group.control === 'stepper' && choice === group.choices[0];
  return selectedChoices
    .filter((selectedChoice) => !isZeroCount(selectedChoice))
    .map(({ choice }) => choice[nameField])
    .join(' · ');
}
