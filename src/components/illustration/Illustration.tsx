import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg from 'react-native-svg';

interface Props {
  viewBox: string;
  style: StyleProp<ViewStyle>;
}

/** A decorative drawing that scales to fit the box that `style` lays out. */
export function Illustration({ viewBox, style, children }: PropsWithChildren<Props>): ReactNode {
  return (
    <View aria-hidden style={style}>
      <Svg
        width="100%"
        height="100%"
        viewBox={viewBox}
        fill="none"
        strokeLinecap="round"
        strokeLinejoin="round"
        style={StyleSheet.absoluteFill}
      >
        {children}
      </Svg>
    </View>
  );
}
