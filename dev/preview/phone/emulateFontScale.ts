import type { ReactNode } from 'react';
import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  type TextProps,
} from 'react-native';

interface ForwardRefComponent {
  render(props: TextProps, ref: unknown): ReactNode;
}

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  if (fontScale === 1 || props.allowFontScaling === false) {
    return props;
  }
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  return {
    ...props,
    style: [
      props.style,
      fontSize !== undefined && { fontSize: fontSize * scale },
      lineHeight !== undefined && { lineHeight: lineHeight * scale },
    ],
  };
}

/** Applies the system text size, which react-native-web ignores. Call it once, before rendering. */
export function emulateFontScale(getFontScale: () => number): void {
  for (const component of [Text, TextInput]) {
    const { render } = component as unknown as ForwardRefComponent;
    Object.assign(component, {
      render: (props, ref) =>
        render(scaleTextProps(props, getFontScale()), ref),
    } satisfies ForwardRefComponent);
  }
  const reportFontScale = () =>
    Object.defineProperty(Dimensions.get('window'), 'fontScale', {
      get: getFontScale,
    });
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);
}
