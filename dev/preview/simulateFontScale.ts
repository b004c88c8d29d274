import type { ReactNode } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

interface ForwardRefComponent {
  render(props: TextProps, ref: unknown): ReactNode;
}

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  if (props.allowFontScaling === false) {
    return props;
  }
  const multiplier = Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
  const { fontSize, lineHeight } = StyleSheet.flatten([props.style]);
  const scaledStyle = {
    fontSize: fontSize && fontSize * multiplier,
    lineHeight: lineHeight && lineHeight * multiplier,
  };
  return { ...props, style: [props.style, scaledStyle] };
}

/** Imitates the system's text size setting, which react-native-web fixes at 1. */
export function simulateFontScale(fontScale: number): void {
  for (const component of [Text, TextInput] as unknown as ForwardRefComponent[]) {
    const renderUnscaled = component.render.bind(component);
    component.render = (props, ref) => renderUnscaled(scaleTextProps(props, fontScale), ref);
  }
  const getDimensions = Dimensions.get.bind(Dimensions);
  Dimensions.get = (dimension) => Object.assign(getDimensions(dimension), { fontScale });
}
