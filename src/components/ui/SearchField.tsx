import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputBox, type InputBoxProps } from './InputBox';

type SearchFieldProps = InputBoxProps & {
  /** The accessible name and the placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
};

export function SearchField({ label, value, onChangeText, ...inputProps }: SearchFieldProps) {
  return (
    <InputBox
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon icon={Search} color="textSecondary" />}
      trailing={
        value !== '' && (
          <IconButton
            icon={X}
            label="Clear text"
            color="textSecondary"
            onPress={() => onChangeText('')}
          />
        )
      }
      {...inputProps}
    />
  );
}
