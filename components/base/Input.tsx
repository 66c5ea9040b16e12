import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { fontFamily, scriptOf } from '../../constants/fonts';
import { radius, space, TOUCH_SIZE, TYPE } from '../../constants/theme';
import { usePalette } from '../../context/palette';
import { useWording } from '../../context/wording';
import { useIsCovered } from './Covered';

export interface InputProps extends TextInputProps {
  label: string;
  value: string;
  wrong?: boolean;
  start?: ReactNode;
  end?: ReactNode;
  ref?: Ref<TextInput>;
}

/** A text box whose label is only spoken. `Field` adds a visible one. */
export function Input({ label, wrong, start, end, style, onFocus, onBlur, ...rest }: InputProps) {
  const palette = usePalette();
  const script = scriptOf(rest.value, useWording().language);
  const [isFocused, setFocused] = useState(false);
  const restingEdge = isFocused ? palette.strong : palette.edge;
  return (
    <View
      style={[
        styles.box,
        { backgroundColor: palette.page, borderColor: wrong ? palette.tones.red.ink : restingEdge },
      ]}
    >
      {start && <View style={styles.start}>{start}</View>}
      <TextInput
        aria-label={label}
        readOnly={useIsCovered()}
        // A box that scrolls by itself stops iOS from bringing it above the keyboard.
        scrollEnabled={false}
        autoComplete="off"
        importantForAutofill="no"
        placeholderTextColor={palette.quiet}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          rest.multiline && styles.lines,
          { color: palette.strong, fontFamily: fontFamily(script, 400) },
          style,
        ]}
        {...rest}
      />
      {end}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', borderRadius: radius.control, borderWidth: 1 },
  start: { paddingLeft: 12 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: 12,
    paddingVertical: space.s,
    fontSize: TYPE.body.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  lines: { minHeight: 96, textAlignVertical: 'top' },
});
