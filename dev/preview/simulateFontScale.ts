import type { ForwardRefRenderFunction } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps, type TextStyle } from 'react-native';

type RenderText = ForwardRefRenderFunction<unknown, TextProps>;

/** The sizes that iOS and Android give a text with these props at the system's `fontScale`. */
function getScaledStyle(props: TextProps, fontScale: number): TextStyle {
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  if (props.allowFontScaling === false || fontSize === undefined) return {};
  const multiplier = Math.min(fontScale, props.maxFontSizeMultiplier ?? fontScale);
  return { fontSize: fontSize * multiplier, lineHeight: lineHeight && lineHeight * multiplier };
}

/** `component` is the object that `forwardRef` returns. */
function wrapRenderFunction(component: object, fontScale: number): void {
  const renderText = Reflect.get(component, 'render') as RenderText;
  const renderScaledText: RenderText = (props, ref) =>
    renderText({ ...props, style: [props.style, getScaledStyle(props, fontScale)] }, ref);
  Reflect.set(component, 'render', renderScaledText);
}

/**
 * Simulates the system's text size, which react-native-web reports as 1 and never applies. `adjustsFontSizeToFit` is
 * not simulated. Call it before the first render.
 */
export function simulateFontScale(fontScale: number): void {
  const setFontScale = () => Object.assign(Dimensions.get('window'), { fontScale });
  setFontScale();
  Dimensions.addEventListener('change', setFontScale);
  wrapRenderFunction(Text, fontScale);
  wrapRenderFunction(TextInput, fontScale);
}
