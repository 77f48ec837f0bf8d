import type { ReactNode } from 'react';
import { Controller, useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText, FieldError, Row } from '@/components/ui';
import { spacing } from '@/theme';

import { NumberInput } from '../NumberInput';
import type { ExerciseFieldProps } from './ExerciseNameField';

const NUMBER_FIELDS = [
  { name: 'sets', label: 'Sets', inputMode: 'numeric', placeholder: '', flex: 2 },
  { name: 'reps', label: 'Reps', inputMode: 'numeric', placeholder: '', flex: 2 },
  { name: 'loadKg', label: 'Load (kg)', inputMode: 'decimal', placeholder: '0', flex: 3 },
  { name: 'restS', label: 'Rest (s)', inputMode: 'numeric', placeholder: '0', flex: 3 },
] as const;

export function ExerciseNumberFields({
  control,
  exerciseIndex,
  onFocus,
}: ExerciseFieldProps & { onFocus(): void }): ReactNode {
  const { errors } = useFormState({ control, name: `exercises.${exerciseIndex}` });
  return (
    <View style={styles.group}>
      <Row align="flex-end">
        {NUMBER_FIELDS.map(({ name, label, inputMode, placeholder, flex }) => (
          <View key={name} style={[styles.group, { flex }]}>
            <AppText aria-hidden variant="captionStrong" color="textSecondary" align="center">
              {label}
            </AppText>
            <Controller
              control={control}
              name={`exercises.${exerciseIndex}.${name}`}
              render={({ field, fieldState }) => (
                <NumberInput
                  ref={field.ref}
                  label={`${label}, exercise ${exerciseIndex + 1}`}
                  inputMode={inputMode}
                  placeholder={placeholder}
                  value={field.value}
                  isInvalid={fieldState.invalid}
                  onChangeText={field.onChange}
                  onFocus={onFocus}
                  onBlur={field.onBlur}
                />
              )}
            />
          </View>
        ))}
      </Row>
      {NUMBER_FIELDS.map(({ name }) => (
        <FieldError key={name} message={errors.exercises?.[exerciseIndex]?.[name]?.message} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.xs },
});
