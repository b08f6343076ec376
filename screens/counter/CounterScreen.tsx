import CounterView from '@/components/counter/CounterView';
import { useStaffStoreId } from '@/hooks/app/useStaffStoreId';

/** A barcode is reserved for one store, so an operator's change of store starts a new sale. */
export default function CounterScreen() {
  return <CounterView key={useStaffStoreId()} />;
}
