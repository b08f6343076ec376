import { createFormHook } from '@tanstack/react-form';

import {
  BoundAmountField,
  BoundCheckboxField,
  BoundChoiceField,
  BoundNumberField,
  BoundSelectField,
  BoundSwitchField,
  BoundTextField,
} from './boundFields';
import { fieldContext, formContext } from './formContexts';
import FormLeaveGuard from './FormLeaveGuard';
import FormSubmitButton from './FormSubmitButton';

/** TanStack Form with the design system's fields. Validators return translated strings. */
export const { useAppForm, withForm } = createFormHook({
  fieldContext,
  formContext,
  fieldComponents: {
    TextField: BoundTextField,
    NumberField: BoundNumberField,
    AmountField: BoundAmountField,
    SelectField: BoundSelectField,
    ChoiceField: BoundChoiceField,
    SwitchField: BoundSwitchField,
    CheckboxField: BoundCheckboxField,
  },
  formComponents: { SubmitButton: FormSubmitButton, LeaveGuard: FormLeaveGuard },
});
