import { View } from 'react-native';

import { ListGroup } from '@/components/list';
import { OptionRow, type Option } from '@/components/option-sheet';

interface RadioListProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function RadioList<Value>({ label, options, value, onChange }: RadioListProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label}>
      <ListGroup>
        {options.map((option) => (
          <OptionRow
            key={String(option.value)}
            option={option}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ListGroup>
    </View>
  );
}
