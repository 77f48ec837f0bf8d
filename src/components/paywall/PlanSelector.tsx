import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Row, Skeleton, TouchableCard } from '@/components/ui';
import { PLAN_LABELS } from '@/constants/planLabels';
import { calculateAnnualSavingPercent, type PlanOffer } from '@/logic/billing/planOffer';
import { PLANS, type Plan } from '@/logic/entitlement';
import { useStyles } from '@/store/ThemeContext';
import { getTint, radius, spacing, type ThemeColors } from '@/theme';

const TILE_HEIGHT = 96;

interface Props {
  offers: PlanOffer[];
  selectedPlan: Plan;
  isDisabled: boolean;
  onSelect(plan: Plan): void;
}

export function PlanSelector({ offers, selectedPlan, isDisabled, onSelect }: Props): ReactNode {
  const styles = useStyles(createStyles);
  const savingPercent = calculateAnnualSavingPercent(offers);
  return (
    <Row role="radiogroup" aria-label="Plan" align="stretch" style={styles.tiles}>
      {offers.map(({ plan, displayPrice }) => {
        const { name, period } = PLAN_LABELS[plan];
        const isSelected = plan === selectedPlan;
        const hasSaving = plan === 'annual' && savingPercent !== null;
        const savingLabel = hasSaving ? `, ${savingPercent}% less than paying monthly` : '';
        return (
          <TouchableCard
            key={plan}
            role="radio"
            label={`${name}, ${displayPrice} a ${period}${savingLabel}`}
            aria-checked={isSelected}
            disabled={isDisabled && !isSelected}
            onPress={() => onSelect(plan)}
            style={[styles.tile, isSelected && styles.selectedTile]}
          >
            {hasSaving && (
              <View style={styles.saving}>
                <AppText variant="captionStrong" color="onAccent">
                  Save {savingPercent}%
                </AppText>
              </View>
            )}
            <AppText variant="secondaryStrong" color={isSelected ? 'accent' : 'textSecondary'}>
              {name}
            </AppText>
            <AppText variant="number" numberOfLines={1} adjustsFontSizeToFit>
              {displayPrice}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              a {period}
            </AppText>
          </TouchableCard>
        );
      })}
    </Row>
  );
}

export function PlanSelectorSkeleton(): ReactNode {
  const styles = useStyles(createStyles);
  return (
    <Row accessible role="progressbar" aria-label="Loading prices" style={styles.tiles}>
      {PLANS.map((plan) => (
        <View key={plan} style={styles.skeleton}>
          <Skeleton height={TILE_HEIGHT} />
        </View>
      ))}
    </Row>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    tiles: { marginTop: spacing.sm },
    tile: {
      flex: 1,
      minHeight: TILE_HEIGHT,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 0,
      paddingHorizontal: spacing.xs,
      paddingBottom: spacing.md,
    },
    selectedTile: {
      borderWidth: 2,
      borderColor: colors.accent,
      backgroundColor: getTint(colors.accent),
    },
    saving: {
      position: 'absolute',
      top: -11,
      paddingHorizontal: spacing.sm,
      paddingVertical: 1,
      borderRadius: radius.pill,
      backgroundColor: colors.success,
    },
    skeleton: { flex: 1, overflow: 'hidden', borderRadius: radius.md },
  });
