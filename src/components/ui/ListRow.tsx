import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, type ColorToken } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Row } from './Row';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  iconColor?: ColorToken;
  trailing?: ReactNode;
  /** Makes the row a button with a chevron. */
  onPress?(): void;
}

export function ListRow({ title, subtitle, icon, iconColor, trailing, onPress }: Props): ReactNode {
  const content = (
    <Row gap="md" style={styles.row}>
      {icon && <IconTile icon={icon} color={iconColor} />}
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        {subtitle !== undefined && (
          <AppText variant="secondary" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
      {onPress && <Icon icon={ChevronRight} color="textSecondary" />}
    </Row>
  );
  if (!onPress) return content;
  return (
    <Touchable label={subtitle ? `${title}, ${subtitle}` : title} onPress={onPress}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE },
  text: { flex: 1 },
});
