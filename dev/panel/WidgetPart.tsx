import { Children, isValidElement, type ReactElement } from 'react';
import { Pressable, Text, View, type ViewStyle } from 'react-native';
import {
  FlexWidget,
  type FlexWidgetProps,
  type FlexWidgetStyle,
  TextWidget,
  type TextWidgetProps,
} from 'react-native-android-widget';
import { fontFamily } from '../../constants/fonts';
import type { FontWeight } from '../../constants/theme';
import { LANGUAGES } from '../../rules/settings';
import { links } from '../standIns/homeScreen';

const LENGTHS = { match_parent: '100%', wrap_content: 'auto' } as const;
const lengthOf = (size: FlexWidgetStyle['width'] = 'wrap_content') =>
  typeof size === 'number' ? size : LENGTHS[size];

/** As in a LinearLayout, children are not stretched, and a weight adds to a view's own size. */
function viewStyleOf({ flex, width, height, ...rest }: FlexWidgetStyle = {}): ViewStyle {
  return {
    alignItems: 'flex-start',
    flexGrow: flex,
    width: lengthOf(width),
    height: lengthOf(height),
    ...rest,
  };
}

function Box({ style, children, clickActionData, accessibilityLabel }: FlexWidgetProps) {
  const parts = Children.map(children, (child) => isValidElement(child) && <WidgetPart element={child} />);
  if (!clickActionData) return <View style={viewStyleOf(style)}>{parts}</View>;
  // With an `href`, react-native-web draws an anchor, which the keyboard can follow.
  const anchor = { href: String(clickActionData.uri) };
  return (
    <Pressable
      {...anchor}
      role="link"
      aria-label={accessibilityLabel}
      onPress={(event) => {
        event.preventDefault();
        links.post(anchor.href);
      }}
      style={({ pressed }) => [viewStyleOf(style), pressed && { opacity: 0.7 }]}
    >
      {parts}
    </Pressable>
  );
}

function Words({ text, maxLines, style = {} }: TextWidgetProps) {
  const { color, fontSize = 12, fontWeight = '400' } = style;
  const families = LANGUAGES.map((script) => fontFamily(script, Number(fontWeight) as FontWeight));
  return (
    <Text
      numberOfLines={maxLines}
      style={{ color, fontSize, lineHeight: fontSize * 1.5, fontFamily: families.join() }}
    >
      {text}
    </Text>
  );
}

/** Draws an element of the Android widget with Views, calling its components as the library does. */
export function WidgetPart({ element: { type, props } }: { element: ReactElement }) {
  if (type === FlexWidget) return <Box {...(props as FlexWidgetProps)} />;
  if (type === TextWidget) return <Words {...(props as TextWidgetProps)} />;
  return <WidgetPart element={(type as (props: unknown) => ReactElement)(props)} />;
}
