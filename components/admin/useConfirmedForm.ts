import { useStore } from '@tanstack/react-form';
import { useState } from 'react';

import { useAppForm } from '@/components/shared';

/** A form whose valid submission opens a `RequestDialog`, which then sends `values`. */
export function useConfirmedForm<Values>(defaultValues: Values) {
  const [isOpen, setIsOpen] = useState(false);
  const form = useAppForm({ defaultValues, onSubmit: () => setIsOpen(true) });
  const values = useStore(form.store, (state) => state.values);
  return { form, values, dialogProps: { isOpen, onClose: () => setIsOpen(false) } };
}
