import { createFormHookContexts, useStore } from '@tanstack/react-form';

export const { fieldContext, formContext, useFieldContext, useFormContext } =
  createFormHookContexts();

/** The value, change handler and first error of the enclosing `form.AppField`. */
export function useBoundField<Value>() {
  const field = useFieldContext<Value>();
  // The field object keeps its identity, so the React Compiler would cache `field.state`.
  const value = useStore(field.store, (state) => state.value);
  const error = useStore(field.store, (state) =>
    state.meta.errors.find((message): message is string => typeof message === 'string'),
  );
  return { value, error, onChange: (nextValue: Value) => field.handleChange(nextValue) };
}
