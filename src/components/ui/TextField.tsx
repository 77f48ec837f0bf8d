import { type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import { useInputFocus } from '@/hooks/useInputFocus';
import { useColors, useStyles } from '@/store/ThemeContext';
import { MAX_FONT_SCALE, radius, spacing, typography, type ThemeColors } from '@/theme';

import { AppText } from './AppText';
import { FieldError } from './FieldError';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  unit?: string;
  hint?: string;
  errorMessage?: string;
  /** Large numerals, for a number that is the subject of its screen. */
  isLarge?: boolean;
  /** A control at the end of the field, such as a show-password button. */
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  unit,
  hint,
  errorMessage,
  isLarge = false,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const colors = useColors();
  const styles = useStyles(createStyles);
  const { isFocused, focusHandlers } = useInputFocus({ onFocus, onBlur });
  const hasError = errorMessage !== undefined;
  return (
    <View style={[styles.field, style]}>
      <AppText variant="secondaryStrong" color="textSecondary">
        {label}
      </AppText>
      <View style={[styles.box, isFocused && styles.focused, hasError && styles.invalid]}>
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.accent}
          style={[styles.input, isLarge && styles.largeInput]}
          {...focusHandlers}
          {...inputProps}
        />
        {unit !== undefined && (
          <AppText variant="secondary" color="textSecondary" style={styles.unit}>
            {unit}
          </AppText>
        )}
        {trailing}
      </View>
      <FieldError message={errorMessage} />
      {!hasError && hint !== undefined && (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    field: { gap: spacing.xs },
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      borderRadius: radius.md,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surfaceRaised,
    },
    focused: { borderColor: colors.accent },
    invalid: { borderColor: colors.error },
    // A lineHeight would misalign the text in an iOS TextInput.
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: 50,
      paddingHorizontal: spacing.md,
      fontFamily: typography.body.fontFamily,
      fontSize: typography.body.fontSize,
      color: colors.textPrimary,
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
    largeInput: {
      minHeight: 60,
      fontFamily: typography.numberLarge.fontFamily,
      fontSize: typography.numberLarge.fontSize,
    },
    unit: { marginRight: spacing.md },
  });
