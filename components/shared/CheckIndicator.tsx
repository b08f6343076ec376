import { View } from 'react-native';

import Icon from './Icon';

interface CheckIndicatorProps {
  isChecked: boolean;
  /** Round for one choice of several, square for an independent choice. */
  shape?: 'round' | 'square';
}

export default function CheckIndicator({ isChecked, shape = 'round' }: CheckIndicatorProps) {
  const shapeClassName = shape === 'round' ? 'rounded-full' : 'rounded-tag';
  const stateClassName = isChecked
    ? 'border-primary bg-primary'
    : 'border-border-strong bg-surface';
  return (
    <View
      className={`h-6 w-6 items-center justify-center border ${shapeClassName} ${stateClassName}`}
    >
      {isChecked && <Icon name="check" size={15} color="onPrimary" />}
    </View>
  );
}
