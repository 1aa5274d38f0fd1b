import { useLayoutEffect, useRef } from 'react';
import { Dimensions, StyleSheet, Text, TextInput } from 'react-native';

const renderText = Text.render;
const renderTextInput = TextInput.render;

const scaleProps = (props, fontScale) => {
  const { allowFontScaling = true, maxFontSizeMultiplier = Infinity, style } = props;
  const { fontSize, lineHeight } = StyleSheet.flatten(style) ?? {};
  if (!allowFontScaling || !fontSize) return props;

  const scale = Math.min(fontScale, maxFontSizeMultiplier);
  const scaledStyle = { fontSize: fontSize * scale, lineHeight: lineHeight && lineHeight * scale };
  return { ...props, style: [style, scaledStyle] };
};

// scrollWidth is rounded, and misses an overflow of less than a pixel.
const isOverflowing = (element) => {
  const range = document.createRange();
  range.selectNodeContents(element);
  return range.getBoundingClientRect().width > element.getBoundingClientRect().width;
};

/** A single line of text with `adjustsFontSizeToFit`. */
const FittedText = (props) => {
  const elementRef = useRef(null);
  const { fontSize } = StyleSheet.flatten(props.style);

  useLayoutEffect(() => {
    const element = elementRef.current;
    const observer = new ResizeObserver(() => {
      let fittedSize = fontSize;
      do {
        element.style.fontSize = `${fittedSize}px`;
        fittedSize -= 0.5;
      } while (isOverflowing(element) && fittedSize > 0);
    });
    observer.observe(element.parentElement);
    return () => observer.disconnect();
  });

  return <Text {...props} ref={elementRef} allowFontScaling={false} adjustsFontSizeToFit={false} />;
};

/**
 * Applies a device's text size setting to the preview. react-native-web always reports a
 * `fontScale` of 1, and ignores allowFontScaling, maxFontSizeMultiplier and adjustsFontSizeToFit.
 * Call it before the first render.
 */
export const emulateFontScale = (fontScale) => {
  const setFontScale = () => Object.assign(Dimensions.get('window'), { fontScale });
  setFontScale();
  Dimensions.addEventListener('change', setFontScale);

  Text.render = (props, ref) =>
    props.adjustsFontSizeToFit ? (
      <FittedText {...scaleProps(props, fontScale)} />
    ) : (
      renderText(scaleProps(props, fontScale), ref)
    );
  TextInput.render = (props, ref) => renderTextInput(scaleProps(props, fontScale), ref);
};
