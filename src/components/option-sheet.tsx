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

interface OptionSheetProps<Value> extends Pick<SheetProps, 'title' | 'subtitle' | 'onClose'> {
  options: Option<Value>[];
  value: Value | undefined;
  onSelect: (value: Value) => void;
}

/** A single choice. Pressing an option closes the sheet and then selects the option. */
export function OptionSheet<Value>({ options, value, onSelect, ...props }: OptionSheetProps<Value>) {
  return (
    <Sheet {...props}>
      <SheetRows>
        <ListGroup>
          {options.map((option) => (
            <OptionRow
              key={String(option.value)}
              option={option}
              isSelected={option.value === value}
              onPress={() => {
                props.onClose();
                onSelect(option.value);
              }}
            />
          ))}
        </ListGroup>
      </SheetRows>
    </Sheet>
  );
}
