import { useStore } from '@tanstack/react-form';

import LeaveGuard from '../LeaveGuard';
import { useFormContext } from './formContexts';

/** The guard is off during `onSubmit`, so that it can await the save and then go back. */
export default function FormLeaveGuard() {
  const form = useFormContext();
  const hasUnsavedChanges = useStore(
    form.store,
    (state) => !state.isDefaultValue && !state.isSubmitting,
  );
  return <LeaveGuard hasUnsavedChanges={hasUnsavedChanges} />;
}
