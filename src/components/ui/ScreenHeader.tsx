import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { navigateBack } from '@/hooks/navigation';
import { spacing } from '@/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Row';

interface TabHeaderProps {
  title: string;
  trailing?: ReactNode;
}

/** The large title at the top of a tab. */
export function TabHeader({ title, trailing }: TabHeaderProps): ReactNode {
  return (
    <Row style={styles.header}>
      <AppText role="heading" variant="title" style={styles.title}>
        {title}
      </AppText>
      {trailing}
    </Row>
  );
}

interface ScreenHeaderProps extends TabHeaderProps {
  onBack?(): void;
}

/** The title and back button of a pushed screen. */
export function ScreenHeader({
  title,
  trailing,
  onBack = navigateBack,
}: ScreenHeaderProps): ReactNode {
  return (
    <Row style={styles.header}>
      <IconButton
        label="Back"
        icon={ChevronLeft}
        size="lg"
        onPress={() => onBack()}
        style={styles.backButton}
      />
      <AppText role="heading" variant="heading" numberOfLines={2} style={styles.title}>
        {title}
      </AppText>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 60, paddingHorizontal: spacing.lg },
  backButton: { marginLeft: -spacing.md, marginRight: -spacing.sm },
  title: { flex: 1 },
});
