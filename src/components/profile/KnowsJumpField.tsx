import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Ruler from 'lucide-react-native/icons/ruler';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldError, Icon, ListRow, TouchableCard } from '@/components/ui';
import { useProfileField } from '@/hooks/profile/useProfileForm';
import { useStyles } from '@/store/ThemeContext';
import { spacing, type ThemeColors } from '@/theme';

const ANSWERS = [
  { knowsJump: true, icon: Ruler, title: 'Yes, I know it', subtitle: 'No estimate needed' },
  { knowsJump: false, icon: Sparkles, title: 'Not yet', subtitle: 'Give me a rough estimate' },
];

export function KnowsJumpField(): ReactNode {
  const styles = useStyles(createStyles);
  const { value, errorMessage, onChange } = useProfileField('knowsJump');
  return (
    <View role="radiogroup" aria-label="Do you know your jump height?" style={styles.group}>
      {ANSWERS.map(({ knowsJump, ...rowProps }) => {
        const isSelected = knowsJump === value;
        const color = isSelected ? 'accent' : 'textSecondary';
        return (
          <TouchableCard
            key={rowProps.title}
            role="radio"
            aria-checked={isSelected}
            label={rowProps.title}
            style={isSelected && styles.selected}
            onPress={() => onChange(knowsJump)}
          >
            <ListRow
              {...rowProps}
              iconColor={color}
              trailing={<Icon icon={isSelected ? CircleCheck : Circle} color={color} size="lg" />}
            />
          </TouchableCard>
        );
      })}
      <FieldError message={errorMessage} />
    </View>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    group: { gap: spacing.sm },
    selected: { borderColor: colors.accent },
  });
