import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { AppText, FieldError, IconButton, Row } from '@/components/ui';
import { getSetErrors, type DraftSet } from '@/logic/workouts/logDraft';
import { playImpactHaptic } from '@/services/haptics';
import { useStyles } from '@/store/ThemeContext';
import { spacing, type ThemeColors } from '@/theme';

import { NumberInput } from '../NumberInput';

const SET_FIELDS = [
  { name: 'reps', label: 'Reps', unit: 'reps', inputMode: 'numeric', placeholder: '' },
  { name: 'loadKg', label: 'Load (kg)', unit: 'kg', inputMode: 'decimal', placeholder: '0' },
] as const;

interface Props {
  exerciseName: string;
  setIndex: number;
  set: DraftSet;
  onChange(set: DraftSet): void;
}

export function SetRow({ exerciseName, setIndex, set, onChange }: Props): ReactNode {
  const styles = useStyles(createStyles);
  const [isEditing, setIsEditing] = useState(false);
  const errors = isEditing ? {} : getSetErrors(set);
  const setLabel = `${exerciseName}, set ${setIndex + 1}`;

  function toggleDone(): void {
    Keyboard.dismiss();
    playImpactHaptic();
    onChange({ ...set, done: !set.done });
  }

  return (
    <View style={styles.set}>
      <Row>
        <AppText aria-hidden variant="secondary" color="textSecondary" style={styles.label}>
          {`Set ${setIndex + 1}`}
        </AppText>
        {SET_FIELDS.map(({ name, label, ...inputProps }) => (
          <View key={name} style={name === 'loadKg' ? styles.wideField : styles.field}>
            <NumberInput
              label={`${label}, ${setLabel}`}
              value={set[name]}
              isInvalid={errors[name] !== undefined}
              onChangeText={(text) => onChange({ ...set, [name]: text })}
              onFocus={() => setIsEditing(true)}
              onBlur={() => setIsEditing(false)}
              {...inputProps}
            />
          </View>
        ))}
        <IconButton
          role="checkbox"
          aria-checked={set.done}
          label={setLabel}
          icon={Check}
          color={set.done ? 'onAccent' : 'textSecondary'}
          onPress={toggleDone}
          style={set.done ? styles.checked : styles.unchecked}
        />
      </Row>
      <FieldError message={errors.reps} />
      <FieldError message={errors.loadKg} />
    </View>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    set: { gap: spacing.xs },
    label: { width: 46 },
    field: { flex: 1 },
    wideField: { flex: 1.15 },
    checked: { backgroundColor: colors.success },
    unchecked: {
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surfaceRaised,
    },
  });
