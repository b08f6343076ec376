import AppText from './AppText';
import CheckIndicator from './CheckIndicator';
import ScalePressable from './ScalePressable';

export interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  isBold?: boolean;
  className?: string;
}

export default function Checkbox({
  label,
  isChecked,
  onChange,
  isBold = false,
  className = '',
}: CheckboxProps) {
  return (
    <ScalePressable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      haptic="selection"
      onPress={() => onChange(!isChecked)}
      className={`min-h-11 flex-row items-center gap-3 py-1 ${className}`}
    >
      <CheckIndicator isChecked={isChecked} shape="square" />
      <AppText variant={isBold ? 'bodyStrong' : 'body'} className="shrink">
        {label}
      </AppText>
    </ScalePressable>
  );
}
