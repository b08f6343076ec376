import { View } from 'react-native';

import GradientView from './GradientView';

const FILL_CLASS_NAMES = {
  primary: 'bg-primary',
  secondary: 'bg-secondary',
  success: 'bg-success',
};

interface ProgressBarProps {
  value: number;
  max: number;
  label: string;
  /** `reward` is the gradient fill, and `feature` is that fill on a dark panel. */
  variant?: keyof typeof FILL_CLASS_NAMES | 'reward' | 'feature';
}

export default function ProgressBar({
  value,
  max,
  label,
  variant = 'secondary',
}: ProgressBarProps) {
  const percentage = max > 0 ? Math.min(100, Math.max(0, (value / max) * 100)) : 0;
  const fillStyle = { width: `${percentage}%` } as const;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percentage)}
      className={`h-2 overflow-hidden rounded-full ${variant === 'feature' ? 'bg-white/20' : 'bg-border'}`}
    >
      {variant === 'reward' || variant === 'feature' ? (
        <GradientView gradient="progress" className="h-full rounded-full" style={fillStyle} />
      ) : (
        <View className={`h-full rounded-full ${FILL_CLASS_NAMES[variant]}`} style={fillStyle} />
      )}
    </View>
  );
}
