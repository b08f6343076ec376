import ListRow, { type RowContentProps } from './ListRow';
import SwitchIndicator from './SwitchIndicator';

export interface SwitchRowProps extends RowContentProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A row that is one switch: a press anywhere on it toggles. */
export default function SwitchRow({ isOn, onChange, trailing, ...rowProps }: SwitchRowProps) {
  return (
    <ListRow
      {...rowProps}
      role="switch"
      isChecked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <>
          {trailing}
          <SwitchIndicator isOn={isOn} />
        </>
      }
    />
  );
}
