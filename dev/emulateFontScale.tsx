import React, { createContext, use } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

/** What a nested `Text` inherits on a phone. The sizes are unscaled. */
interface FontAttributes {
  fontSize: number;
  lineHeight?: number;
  allowFontScaling: boolean;
  /** 0 means no limit. */
  maxFontSizeMultiplier: number;
}

/** A component made by `forwardRef`, as react-native-web's are. */
interface ForwardRefComponent {
  render: (props: TextProps, ref: unknown) => React.ReactNode;
}

const FontContext = createContext<FontAttributes>({
  fontSize: 14,
  allowFontScaling: true,
  maxFontSizeMultiplier: 0,
});

function scaleComponentText(component: ForwardRefComponent, fontScale: number): void {
  const { render } = component;
  component.render = function ScaledText(props, ref) {
    const inherited = use(FontContext);
    const style = StyleSheet.flatten(props.style);
    const font = {
      fontSize: style?.fontSize ?? inherited.fontSize,
      lineHeight: style?.lineHeight ?? inherited.lineHeight,
      allowFontScaling: props.allowFontScaling ?? inherited.allowFontScaling,
      maxFontSizeMultiplier: props.maxFontSizeMultiplier ?? inherited.maxFontSizeMultiplier,
    };
    const maxScale = font.allowFontScaling ? font.maxFontSizeMultiplier || Infinity : 1;
    const scale = Math.min(fontScale, maxScale);
    const scaledStyle = {
      fontSize: font.fontSize * scale,
      lineHeight: font.lineHeight && font.lineHeight * scale,
    };
    return (
      <FontContext value={font}>
        {render({ ...props, style: [props.style, scaledStyle] }, ref)}
      </FontContext>
    );
  };
}

/**
 * Stands in for the phone's text size setting, which react-native-web lacks: it reports a
 * `fontScale` of 1 and ignores `allowFontScaling` and `maxFontSizeMultiplier`.
 */
export function emulateFontScale(fontScale: number): void {
  Dimensions.get('window').fontScale = fontScale;
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = fontScale;
  });
  for (const component of [Text, TextInput]) {
    scaleComponentText(component as unknown as ForwardRefComponent, fontScale);
  }
}
