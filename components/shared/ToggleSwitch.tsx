import ScalePressable from './ScalePressable';
import SwitchIndicator from './SwitchIndicator';

interface ToggleSwitchProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

export default function ToggleSwitch({
  label,
  isOn,
  onChange,
  isDisabled = false,
}: ToggleSwitchProps) {
  return (
    <ScalePressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      haptic="selection"
      onPress={() => onChange(!isOn)}
      className="min-h-11 justify-center"
      style={{ opacity: isDisabled ? 0.45 : 1 }}
    >
      <SwitchIndicator isOn={isOn} />
    </ScalePressable>
  );
}
