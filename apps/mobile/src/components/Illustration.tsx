import { ILLUSTRATION_SVG } from '@dog-walker/design/illustration.ts';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { SvgXml } from 'react-native-svg';

/** The park scene, filling a box of the size and shape that `style` gives. */
export function Illustration({ style }: { style: StyleProp<ViewStyle> }): ReactNode {
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <SvgXml xml={ILLUSTRATION_SVG} width="100%" height="100%" style={StyleSheet.absoluteFill} />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
