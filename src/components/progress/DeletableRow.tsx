import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText, Icon, Touchable, TouchableCard } from '@/components/ui';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useStyles } from '@/store/ThemeContext';
import { radius, spacing, type ThemeColors } from '@/theme';

const DELETE_ACTION = { name: 'delete', label: 'Delete' };

interface Props {
  /** What a screen reader announces for the row. */
  label: string;
  onPress(): void;
  onDelete(): Promise<void>;
}

/** A card that a swipe to the left moves off its Delete button. A screen reader gets an action instead. */
export function DeletableRow({
  label,
  onPress,
  onDelete,
  children,
}: PropsWithChildren<Props>): ReactNode {
  const styles = useStyles(createStyles);
  const deletion = useAsyncAction(onDelete);
  const [isOpen, setIsOpen] = useState(false);

  function renderDeleteButton(): ReactNode {
    return (
      <Touchable
        aria-hidden={!isOpen}
        label={DELETE_ACTION.label}
        onPress={() => deletion.run()}
        style={styles.deleteButton}
      >
        <Icon icon={Trash2} color="onAccent" />
        <AppText variant="captionStrong" color="onAccent">
          {DELETE_ACTION.label}
        </AppText>
      </Touchable>
    );
  }

  return (
    <ReanimatedSwipeable
      renderRightActions={renderDeleteButton}
      onSwipeableOpenStartDrag={() => setIsOpen(true)}
      onSwipeableClose={() => setIsOpen(false)}
      overshootFriction={8}
      containerStyle={styles.container}
      childrenContainerStyle={styles.backdrop}
    >
      <TouchableCard
        label={label}
        onPress={isOpen ? undefined : onPress}
        accessibilityActions={[DELETE_ACTION]}
        onAccessibilityAction={({ nativeEvent }) => {
          if (nativeEvent.actionName === DELETE_ACTION.name) void deletion.run();
        }}
        style={styles.card}
      >
        {children}
      </TouchableCard>
    </ReanimatedSwipeable>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    container: { overflow: 'visible' },
    // Keeps the button from showing through the card while the card is pressed.
    backdrop: { borderRadius: radius.md, backgroundColor: colors.background },
    card: { paddingVertical: spacing.sm },
    deleteButton: {
      width: 80,
      marginLeft: spacing.sm,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.md,
      backgroundColor: colors.error,
    },
  });
