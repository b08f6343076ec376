import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { ScreenHeader, SearchBox } from '@/components/shared';

interface SearchHeaderProps extends ComponentProps<typeof SearchBox> {
  title: string;
  actions?: ReactNode;
}

/** The box sits outside the list, so that it keeps the focus while the results change. */
export default function SearchHeader({ title, actions, ...searchBoxProps }: SearchHeaderProps) {
  return (
    <>
      <ScreenHeader title={title} actions={actions} />
      <View className="px-5 pb-1.5 pt-1">
        <SearchBox {...searchBoxProps} />
      </View>
    </>
  );
}
