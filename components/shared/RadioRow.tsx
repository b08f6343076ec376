import CheckIndicator from './CheckIndicator';
import ListRow, { type RowContentProps } from './ListRow';

interface RadioRowProps extends RowContentProps {
  isSelected: boolean;
  onSelect: () => void;
}

export default function RadioRow({ isSelected, onSelect, trailing, ...rowProps }: RadioRowProps) {
  return (
    <ListRow
      {...rowProps}
      role="radio"
      isChecked={isSelected}
      onPress={onSelect}
      trailing={
        <>
          {trailing}
          {!rowProps.isDisabled && <CheckIndicator isChecked={isSelected} />}
        </>
      }
    />
  );
}
