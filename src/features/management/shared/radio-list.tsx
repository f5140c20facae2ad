import { View } from 'react-native';

import { OptionList, type Option } from '@/components/option-sheet';

interface RadioListProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function RadioList<Value>({ label, options, value, onChange }: RadioListProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label}>
      <OptionList options={options} value={value} onSelect={onChange} />
    </View>
  );
}
