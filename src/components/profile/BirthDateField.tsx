import { useRef, type ReactNode } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { AppText, FieldError, Row, TextField } from '@/components/ui';
import { useProfileField } from '@/hooks/profile/useProfileForm';
import { useToday } from '@/hooks/useToday';
import { formatBirthDate, isDatePartComplete, parseBirthDate } from '@/logic/onboarding/birthDate';
import { spacing } from '@/theme';

/** Day, month and year each have a field, so the entry does not depend on a region's date order. */
export function BirthDateField({ isLarge }: { isLarge?: boolean }): ReactNode {
  const { value, errorMessage, onChange } = useProfileField('birthDate');
  const monthInputRef = useRef<TextInput>(null);
  const yearInputRef = useRef<TextInput>(null);
  const result = parseBirthDate(value, useToday());
  const sharedProps = {
    isLarge,
    inputMode: 'numeric',
    // An empty message marks a field as invalid; the date has one message under all three.
    errorMessage: errorMessage === undefined ? undefined : '',
  } as const;

  function handleDayChange(day: string): void {
    onChange({ ...value, day });
    if (isDatePartComplete('day', day) && value.month === '') monthInputRef.current?.focus();
  }

  function handleMonthChange(month: string): void {
    onChange({ ...value, month });
    if (isDatePartComplete('month', month) && value.year === '') yearInputRef.current?.focus();
  }

  return (
    <View style={styles.field}>
      <Row>
        <TextField
          {...sharedProps}
          label="Day"
          autoComplete="birthdate-day"
          maxLength={2}
          value={value.day}
          style={styles.shortInput}
          onChangeText={handleDayChange}
        />
        <TextField
          {...sharedProps}
          ref={monthInputRef}
          label="Month"
          autoComplete="birthdate-month"
          maxLength={2}
          value={value.month}
          style={styles.shortInput}
          onChangeText={handleMonthChange}
        />
        <TextField
          {...sharedProps}
          ref={yearInputRef}
          label="Year"
          autoComplete="birthdate-year"
          maxLength={4}
          value={value.year}
          style={styles.yearInput}
          onChangeText={(year) => onChange({ ...value, year })}
        />
      </Row>
      <FieldError message={errorMessage} />
      {errorMessage === undefined && (
        <AppText variant="caption" color="textSecondary">
          {result.isValid ? formatBirthDate(result.birthDate) : 'For example, 27 03 2007'}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  shortInput: { flex: 2 },
  yearInput: { flex: 3 },
});
