import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from '@/theme';

interface Props extends ViewProps {
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
}

export function Row({
  gap = 'sm',
  align = 'center',
  justify,
  style,
  ...viewProps
}: Props): ReactNode {
  return (
    <View
      style={[
        { flexDirection: 'row', gap: spacing[gap], alignItems: align, justifyContent: justify },
        style,
      ]}
      {...viewProps}
    />
  );
}
