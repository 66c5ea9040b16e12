import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { fontFamily, scriptOf } from '../../constants/fonts';
import { colourOf, type Ink } from '../../constants/palette';
import { MAX_GROWTH, TYPE, type TypeVariant } from '../../constants/theme';
import { usePalette } from '../../context/palette';
import { useWording } from '../../context/wording';

interface Props extends TextProps {
  children: string | number;
  variant?: TypeVariant;
  ink?: Ink;
  centred?: boolean;
}

export function Text({ variant = 'body', ink = 'strong', centred, style, ...rest }: Props) {
  const color = colourOf(usePalette(), ink);
  const script = scriptOf(String(rest.children), useWording().language);
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_GROWTH[variant]}
      style={[
        sizes[variant],
        centred && styles.centred,
        { color, fontFamily: fontFamily(script, TYPE[variant].weight) },
        style,
      ]}
      {...rest}
    />
  );
}

const sizes = StyleSheet.create(
  Object.fromEntries(
    Object.entries(TYPE).map(([variant, { fontSize, lineHeight }]) => [
      variant,
      { fontSize, lineHeight, maxWidth: '100%' as const },
    ]),
  ),
);

const styles = StyleSheet.create({
  centred: { textAlign: 'center' },
});
