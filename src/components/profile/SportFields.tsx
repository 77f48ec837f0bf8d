import { range } from 'd3-array';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui';
import { POSITION_LABELS, SPORT_LABELS } from '@/constants/profileLabels';
import { useProfileField } from '@/hooks/profile/useProfileForm';
import { POSITIONS_BY_SPORT, SPORTS, TRAINING_DAYS_RANGE, type Sport } from '@/logic/profile';

import { LabeledField } from './LabeledField';
import { PickerField } from './PickerField';

const TRAINING_DAY_COUNTS = range(TRAINING_DAYS_RANGE.min, TRAINING_DAYS_RANGE.max + 1);

export function SportFields(): ReactNode {
  const sport = useProfileField('sport');
  const position = useProfileField('position');
  const trainingDays = useProfileField('trainingDaysPerWeek');

  function handleSportChange(selectedSport: Sport | null): void {
    sport.onChange(selectedSport);
    position.onChange(null);
  }

  return (
    <>
      <PickerField
        {...sport}
        label="Sport"
        placeholder="Choose a sport"
        options={SPORTS}
        optionLabels={SPORT_LABELS}
        onChange={handleSportChange}
      />
      <PickerField
        {...position}
        label="Position"
        placeholder={sport.value ? 'Choose a position' : 'Choose a sport first'}
        options={sport.value ? POSITIONS_BY_SPORT[sport.value] : []}
        optionLabels={POSITION_LABELS}
      />
      <LabeledField label="Training days per week" errorMessage={trainingDays.errorMessage}>
        <View role="radiogroup" aria-label="Training days per week" style={styles.dayCounts}>
          {TRAINING_DAY_COUNTS.map((dayCount) => (
            <Chip
              key={dayCount}
              label={String(dayCount)}
              isSelected={dayCount === trainingDays.value}
              style={styles.dayCount}
              onPress={() => trainingDays.onChange(dayCount)}
            />
          ))}
        </View>
      </LabeledField>
    </>
  );
}

const styles = StyleSheet.create({
  // Seven touch targets fit a 360 pt screen only without the gap of a `ChipGroup`.
  dayCounts: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  dayCount: { flexGrow: 0 },
});
