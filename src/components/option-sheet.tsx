import { Icon } from './icon';
import { ListGroup, ListRow } from './list';
import { Sheet, SheetRows, type SheetProps } from './sheet';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface OptionRowProps<Value> {
  option: Option<Value>;
  isSelected: boolean;
  onPress: () => void;
}

export function OptionRow<Value>({ option, isSelected, onPress }: OptionRowProps<Value>) {
  return (
    <ListRow
      role="radio"
      isChecked={isSelected}
      title={option.label}
      subtitle={option.description}
      accessory={isSelected && <Icon name="checkmark" color="accent" />}
      onPress={onPress}
    />
  );
}

interface OptionListProps<Value> {
  options: Option<Value>[];
  value: Value | undefined;
  onSelect: (value: Value) => void;
}

export function OptionList<Value>({ options, value, onSelect }: OptionListProps<Value>) {
  return (
    <ListGroup>
      {options.map((option) => (
        <OptionRow
          key={String(option.value)}
          option={option}
          isSelected={option.value === value}
          onPress={() => onSelect(option.value)}
        />
      ))}
    </ListGroup>
  );
}

type OptionSheetProps<Value> = OptionListProps<Value> & Pick<SheetProps, 'title' | 'subtitle' | 'onClose'>;

/** A single choice. Pressing an option closes the sheet and then selects the option. */
export function OptionSheet<Value>({ options, value, onSelect, ...props }: OptionSheetProps<Value>) {
  function selectOption(selectedValue: Value): void {
    props.onClose();
    onSelect(selectedValue);
  }
  return (
    <Sheet {...props}>
      <SheetRows>
        <OptionList options={options} value={value} onSelect={selectOption} />
      </SheetRows>
    </Sheet>
  );
}
