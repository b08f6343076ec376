/** Option groups as an operator edits them. They travel between two forms as route parameters. */

export interface MenuImageValues {
  imageName: string | null;
  imageUrl: string | null;
  thumbnailUrl: string | null;
}

export interface OptionChoiceValues extends MenuImageValues {
  id: string;
  name: string;
  nameEn: string;
  /** Null while the field is empty, which means no surcharge. */
  price: number | null;
}

export interface OptionGroupValues {
  id: string;
  name: string;
  nameEn: string;
  control: 'segments' | 'chips' | 'stepper';
  defaultChoiceId: string;
  condition: { groupId: string; choiceId: string } | null;
  choices: OptionChoiceValues[];
}
