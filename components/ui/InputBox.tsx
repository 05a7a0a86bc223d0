import { type ComponentProps, type ReactElement, type ReactNode, useState } from 'react';
import { TextInput } from 'react-native';

import { RADII, SIZES, SPACING } from '@/constants/layout';
import { FONT_FAMILIES, MAX_FONT_SCALE, TEXT_VARIANTS } from '@/constants/typography';
import { usePalette } from '@/contexts/PaletteContext';
import { createStylesHook } from '@/hooks/theme/create-styles-hook';

import { Icon, type IconName } from './Icon';
import { Row } from './Stack';

export interface InputBoxProps extends ComponentProps<typeof TextInput> {
  icon?: IconName;
  /** A control at the end of the box. */
  accessory?: ReactNode;
  isInvalid?: boolean;
}

/** A text input without a visible label. Give it an `aria-label`. */
export function InputBox({
  icon,
  accessory,
  isInvalid,
  style,
  onFocus,
  onBlur,
  ...props
}: InputBoxProps): ReactElement {
  const palette = usePalette();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Row style={[styles.box, icon && styles.boxWithIcon, isFocused && styles.focused, isInvalid && styles.invalid]}>
      {icon && <Icon name={icon} color="secondaryText" />}
      <TextInput
        placeholderTextColor={palette.tertiaryText}
        cursorColor={palette.accent}
        keyboardAppearance={palette.name}
        maxFontSizeMultiplier={MAX_FONT_SCALE.standard}
        style={[styles.input, props.multiline && styles.multiline, style]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {accessory}
    </Row>
  );
}

const useStyles = createStylesHook((palette) => ({
  box: {
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: palette.inputBorder,
    backgroundColor: palette.surfaceFill,
    paddingRight: SPACING.xs,
  },
  boxWithIcon: { paddingLeft: SPACING.lg },
  focused: { borderColor: palette.accent },
  invalid: { borderColor: palette.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.control - 2,
    paddingHorizontal: SPACING.lg,
    color: palette.primaryText,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: TEXT_VARIANTS.button.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { paddingVertical: SPACING.lg, textAlignVertical: 'top' },
}));
