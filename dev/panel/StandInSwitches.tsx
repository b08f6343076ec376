import type { DevSettings } from '../devSettings';
import { useDevStore } from '../devStore';
import { PanelButton, PanelSection } from './PanelControls';

const PERMISSION_VALUES = ['granted', 'denied', 'unavailable'] as const;

interface SettingSwitchProps<Name extends keyof DevSettings> {
  name: Name;
  values: readonly DevSettings[Name][];
}

function SettingSwitch<Name extends keyof DevSettings>({ name, values }: SettingSwitchProps<Name>) {
  const currentValue = useDevStore((state) => state[name]);
  return (
    <PanelSection title={`Stand-in ${name}`}>
      {values.map((value) => (
        <PanelButton
          key={value}
          label={value}
          isSelected={value === currentValue}
          onPress={() => useDevStore.setState({ [name]: value })}
        />
      ))}
    </PanelSection>
  );
}

export default function StandInSwitches() {
  return (
    <>
      <SettingSwitch name="connection" values={['online', 'offline']} />
      <SettingSwitch name="biometrics" values={['success', 'failure', 'unavailable']} />
      <SettingSwitch name="location" values={PERMISSION_VALUES} />
      <SettingSwitch name="contacts" values={PERMISSION_VALUES} />
      <SettingSwitch name="camera" values={PERMISSION_VALUES} />
      <SettingSwitch name="notifications" values={PERMISSION_VALUES} />
    </>
  );
}
