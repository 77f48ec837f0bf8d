import { useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  TextInput,
  View,
  type TextInputProps,
} from 'react-native';

import { AppText } from '@/components/ui';
import { useInputFocus } from '@/hooks/useInputFocus';
import { useColors, useStyles } from '@/store/ThemeContext';
import {
  MAX_FONT_SCALE,
  MIN_TOUCH_SIZE,
  radius,
  spacing,
  typography,
  type ThemeColors,
} from '@/theme';

interface Props extends Omit<TextInputProps, 'style'> {
  /** What a screen reader announces. */
  label: string;
  unit?: string;
  isInvalid: boolean;
  ref?: Ref<{ focus(): void }>;
}

/** A compact number cell. Its parent shows the visible label and the error message. */
export function NumberInput({
  label,
  unit,
  isInvalid,
  ref,
  onFocus,
  onBlur,
  ...inputProps
}: Props): ReactNode {
  const colors = useColors();
  const styles = useStyles(createStyles);
  const inputRef = useRef<TextInput>(null);
  const { isFocused, focusHandlers } = useInputFocus({ onFocus, onBlur });

  function focusInput(): void {
    inputRef.current?.focus();
  }
  useImperativeHandle(ref, () => ({ focus: focusInput }));

  const input = (
    <TextInput
      ref={inputRef}
      aria-label={label}
      selectTextOnFocus
      // On iOS this adds a Done button above the number pad.
      returnKeyType="done"
      // On Android, a single-line input that is not left-aligned keeps a drag from scrolling the screen.
      multiline={Platform.OS === 'android'}
      submitBehavior="blurAndSubmit"
      maxLength={7}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      style={[styles.input, unit === undefined ? styles.centeredInput : styles.inputBeforeUnit]}
      {...focusHandlers}
      {...inputProps}
    />
  );

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={focusInput}
      style={[styles.cell, isFocused && styles.focused, isInvalid && styles.invalid]}
    >
      {unit === undefined ? (
        input
      ) : (
        <>
          <View style={styles.value}>
            {/* Gives the value the width of its text, so the value and the unit are centered together. */}
            <AppText aria-hidden variant="number" style={styles.invisible}>
              {inputProps.value || '0'}
            </AppText>
            {input}
          </View>
          <AppText aria-hidden variant="caption" color="textSecondary" style={styles.unit}>
            {unit}
          </AppText>
        </>
      )}
    </Pressable>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    cell: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      gap: spacing.xs,
      borderRadius: radius.sm,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surfaceRaised,
    },
    focused: { borderColor: colors.accent },
    invalid: { borderColor: colors.error },
    input: {
      minHeight: MIN_TOUCH_SIZE,
      padding: 0,
      fontFamily: typography.number.fontFamily,
      fontSize: typography.number.fontSize,
      color: colors.textPrimary,
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
    centeredInput: { flex: 1, minWidth: 0, textAlign: 'center' },
    inputBeforeUnit: { position: 'absolute', right: 0, width: 120, textAlign: 'right' },
    value: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
    invisible: { opacity: 0 },
    unit: { marginTop: 2 },
  });
