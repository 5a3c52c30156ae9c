import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier ?? Infinity);
  const scaledStyle = {
    fontSize: fontSize && fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
  return { ...props, style: [props.style, scaledStyle] };
}

/** Simulates a phone's text size setting for `npm run screenshots`. react-native-web has no such setting. */
export function simulateFontScale(fontScale: number): void {
  const reportFontScale = (): void => {
    Dimensions.get('window').fontScale = fontScale;
  };
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);

  for (const component of [Text, TextInput]) {
    const render = Reflect.get(component, 'render');
    Reflect.set(component, 'render', (props: TextProps, ref: unknown) =>
      render(scaleTextProps(props, fontScale), ref),
    );
  }
}
