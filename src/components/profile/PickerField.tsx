import { Picker } from '@react-native-picker/picker';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { useState, type ReactNode } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';

import { AppText, Button, Dialog, Icon, Row, Touchable } from '@/components/ui';
import { useColors, useStyles } from '@/store/ThemeContext';
import { radius, spacing, typography, type ThemeColors } from '@/theme';

import { LabeledField } from './LabeledField';

/** The picker's item values must be strings, so this one stands for null. */
const EMPTY_VALUE = '';

interface PickerProps<Value extends string> {
  label: string;
  placeholder: string;
  /** An empty list disables the field. */
  options: readonly Value[];
  optionLabels: Record<Value, string>;
  value: Value | null;
  onChange(value: Value | null): void;
}

export function PickerField<Value extends string>({
  errorMessage,
  ...pickerProps
}: PickerProps<Value> & { errorMessage: string | undefined }): ReactNode {
  const styles = useStyles(createStyles);
  return (
    <LabeledField label={pickerProps.label} errorMessage={errorMessage}>
      <View style={[styles.box, errorMessage !== undefined && styles.invalid]}>
        {Platform.OS === 'ios' ? (
          <WheelPicker {...pickerProps} />
        ) : (
          <DropdownPicker {...pickerProps} />
        )}
      </View>
    </LabeledField>
  );
}

/** On iOS the picker is a wheel 216 pt high, so it opens in a dialog. */
function WheelPicker<Value extends string>(props: PickerProps<Value>): ReactNode {
  const { label, placeholder, options, optionLabels, value, onChange } = props;
  const styles = useStyles(createStyles);
  /** The option under the wheel's indicator. Undefined while the dialog is closed. */
  const [wheelValue, setWheelValue] = useState<Value>();
  const valueLabel = value === null ? placeholder : optionLabels[value];

  function openWheel(): void {
    Keyboard.dismiss();
    setWheelValue(value ?? options[0]);
  }

  function confirmValue(confirmedValue: Value): void {
    setWheelValue(undefined);
    if (confirmedValue !== value) onChange(confirmedValue);
  }

  return (
    <>
      <Touchable
        label={`${label}, ${valueLabel}`}
        disabled={options.length === 0}
        onPress={openWheel}
      >
        <Row justify="space-between" style={styles.control}>
          <AppText color={value === null ? 'textSecondary' : 'textPrimary'}>{valueLabel}</AppText>
          <Icon icon={ChevronsUpDown} color="textSecondary" />
        </Row>
      </Touchable>
      {wheelValue !== undefined && (
        <Dialog title={label} onDismiss={() => setWheelValue(undefined)}>
          <Picker
            accessibilityLabel={label}
            selectedValue={wheelValue}
            itemStyle={styles.wheelItem}
            onValueChange={(selectedValue) => setWheelValue(selectedValue)}
          >
            {options.map((option) => (
              <Picker.Item key={option} value={option} label={optionLabels[option]} />
            ))}
          </Picker>
          <Button label="Done" onPress={() => confirmValue(wheelValue)} />
        </Dialog>
      )}
    </>
  );
}

function DropdownPicker<Value extends string>(props: PickerProps<Value>): ReactNode {
  const { label, placeholder, options, optionLabels, value, onChange } = props;
  const colors = useColors();
  const styles = useStyles(createStyles);
  // The items have no color of their own: Android draws the open list in the system theme.
  return (
    <Picker<Value | typeof EMPTY_VALUE>
      mode="dropdown"
      accessibilityLabel={label}
      enabled={options.length > 0}
      selectedValue={value ?? EMPTY_VALUE}
      dropdownIconColor={colors.textSecondary}
      style={[styles.control, styles.dropdown, value === null && styles.placeholder]}
      onValueChange={(selectedValue) => {
        const nextValue = selectedValue === EMPTY_VALUE ? null : selectedValue;
        if (nextValue !== value) onChange(nextValue);
      }}
    >
      {/* Not disabled: on Android a disabled selected item consumes the tap that opens the list. */}
      <Picker.Item value={EMPTY_VALUE} label={placeholder} />
      {options.map((option) => (
        <Picker.Item key={option} value={option} label={optionLabels[option]} />
      ))}
    </Picker>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    box: {
      overflow: 'hidden',
      paddingRight: spacing.md,
      borderRadius: radius.md,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surfaceRaised,
    },
    invalid: { borderColor: colors.error },
    control: { minHeight: 50, paddingLeft: spacing.md },
    dropdown: {
      borderWidth: 0,
      fontFamily: typography.body.fontFamily,
      fontSize: typography.body.fontSize,
      color: colors.textPrimary,
      backgroundColor: colors.surfaceRaised,
    },
    placeholder: { color: colors.textSecondary },
    wheelItem: { fontSize: typography.number.fontSize, color: colors.textPrimary },
  });
