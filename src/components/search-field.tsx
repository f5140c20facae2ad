import { useLocale } from '@/i18n';

import { IconButton } from './button';
import { Icon } from './icon';
import { TextField } from './text-field';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField(props: SearchFieldProps) {
  const { t } = useLocale();
  const clearButton = (
    <IconButton
      icon="close-circle"
      color="textSecondary"
      label={t('common.clearSearch')}
      onPress={() => props.onChangeText('')}
    />
  );
  return (
    <TextField
      isLabelHidden
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={100}
      startAccessory={<Icon name="search" size={20} color="textSecondary" />}
      endAccessory={props.value !== '' && clearButton}
      {...props}
    />
  );
}
