import { useState } from 'react';

import type { IconName } from './icon';
import { ListRow } from './list';
import { OptionSheet, type Option } from './option-sheet';

interface SelectRowProps<Value> {
  title: string;
  icon?: IconName;
  /** Shown in the sheet, below the title. */
  description?: string;
  options: Option<Value>[];
  value: Value;
  disabled?: boolean;
  onChange: (value: Value) => void;
}

/** A row that shows the selected option and opens an `OptionSheet`. */
export function SelectRow<Value>({
  title,
  icon,
  description,
  options,
  value,
  disabled,
  onChange,
}: SelectRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label;
  return (
    <>
      <ListRow title={title} icon={icon} value={selectedLabel} disabled={disabled} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionSheet
          title={title}
          subtitle={description}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
