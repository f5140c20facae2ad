import { ListRow, type ListRowProps } from './list';
import { Toggle } from './toggle';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'disabled'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...props }: SwitchRowProps) {
  return (
    <ListRow
      role="switch"
      isChecked={isOn}
      accessory={<Toggle isOn={isOn} height={30} />}
      onPress={() => onChange(!isOn)}
      {...props}
    />
  );
}
