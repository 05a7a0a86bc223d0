import type { ReactElement } from 'react';

import { MAX_SEARCH_TEXT_LENGTH } from '@/domain/catalog/catalog-endpoints';

import { IconButton } from './IconButton';
import { InputBox, type InputBoxProps } from './InputBox';

interface SearchFieldProps extends InputBoxProps {
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({ label, ...props }: SearchFieldProps): ReactElement {
  const clearButton = (
    <IconButton
      icon="close-circle"
      label="Clear search"
      variant="plain"
      color="tertiaryText"
      onPress={() => props.onChangeText('')}
    />
  );
  return (
    <InputBox
      aria-label={label}
      role="searchbox"
      icon="search"
      returnKeyType="search"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={MAX_SEARCH_TEXT_LENGTH}
      accessory={props.value !== '' && clearButton}
      {...props}
    />
  );
}
