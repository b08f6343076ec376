import type { ReactNode } from 'react';

import QueryView, { type QueryState } from './QueryView';
import Screen from './Screen';
import ScreenHeader from './ScreenHeader';

interface QueryScreenProps<Data> {
  title: string;
  query: QueryState<Data>;
  skeleton?: ReactNode;
  offlineMessage?: string;
  /** Draws the whole screen once the data has loaded. */
  children: (data: Data) => ReactNode;
}

/** The loading, error and offline states of a screen whose form starts from loaded data. */
export default function QueryScreen<Data>({
  title,
  children,
  ...viewProps
}: QueryScreenProps<Data>) {
  if (viewProps.query.data !== undefined) return children(viewProps.query.data);
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <QueryView {...viewProps}>{() => null}</QueryView>
    </Screen>
  );
}
