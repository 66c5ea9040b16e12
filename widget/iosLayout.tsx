import { HStack, Link, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityLabel,
  background,
  containerBackground,
  dynamicTypeSize,
  font,
  foregroundStyle,
  frame,
  layoutPriority,
  lineLimit,
  padding,
  privacySensitive,
  shapes,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { Palette } from '../constants/palette';
import type { Urgency } from '../rules/urgency';
import type { WidgetContent, WidgetRow } from '../services/widget';

export type WidgetColours = Pick<Palette, 'page' | 'panel' | 'strong' | 'quiet'> &
  Pick<Palette['tones'], Urgency>;

interface Props {
  content?: WidgetContent;
  themes?: Record<'light' | 'dark', WidgetColours>;
}

/**
 * The 'widget' directive turns this function into source text, which runs apart from the app. It can use only
 * its arguments and @expo/ui's exports, under their own names: not even Babel's helper for array spreads.
 */
export function iosLayout({ content, themes }: Props, environment: WidgetEnvironment) {
  'widget';
  // WidgetKit asks for its placeholder without props.
  if (!content || !themes) return <Spacer modifiers={[containerBackground('clear', 'widget')]} />;

  const colours = environment.colorScheme === 'dark' ? themes.dark : themes.light;
  // A tinted home screen paints fills and text in one colour, which would hide the text.
  const fill = (colour: string, cornerRadius: number) =>
    environment.widgetRenderingMode === 'fullColor'
      ? [background(colour, shapes.roundedRectangle({ cornerRadius }))]
      : [];

  const line = (text: string, colour: string, style: Parameters<typeof font>[0], priority: number) => (
    <Text modifiers={[font(style), foregroundStyle(colour), lineLimit(1), layoutPriority(priority)]}>
      {text}
    </Text>
  );

  // Padding and fills go on stacks: in a widget, a Text's modifiers are applied twice.
  const rowOf = (row: WidgetRow) => (
    <Link key={row.link} destination={row.link} modifiers={[accessibilityLabel(row.spoken)]}>
      <HStack
        spacing={8}
        modifiers={[
          privacySensitive(),
          padding({ leading: 10, trailing: 6 }),
          frame({ maxHeight: 38 }),
        ].concat(fill(colours.panel, 12))}
      >
        {line(row.title, colours.strong, { textStyle: 'footnote', weight: 'semibold' }, 1)}
        <Spacer minLength={0} />
        {line(row.date, colours.quiet, { textStyle: 'caption2' }, 2)}
        {row.daysLeft !== '' && (
          <HStack
            modifiers={[padding({ horizontal: 8, vertical: 2 })].concat(
              fill(colours[row.urgency].tint, 10),
              layoutPriority(2),
            )}
          >
            {line(row.daysLeft, colours[row.urgency].ink, { textStyle: 'caption2', weight: 'semibold' }, 2)}
          </HStack>
        )}
      </HStack>
    </Link>
  );

  return (
    <VStack
      spacing={4}
      modifiers={[padding({ all: 10 })].concat(
        // iOS 16 has no container background.
        fill(colours.page, 0),
        containerBackground(colours.page, 'widget'),
        dynamicTypeSize({ max: 'xLarge' }),
        widgetURL(content.link),
      )}
    >
      <HStack modifiers={[padding({ horizontal: 10 })]}>
        {line(content.heading, colours.strong, { textStyle: 'footnote', weight: 'heavy' }, 1)}
        <Spacer />
        {line(content.overdue, colours.red.ink, { textStyle: 'caption2', weight: 'semibold' }, 2)}
      </HStack>
      <VStack
        spacing={4}
        modifiers={[frame({ maxHeight: Infinity, alignment: content.rows.length > 0 ? 'top' : 'center' })]}
      >
        {content.rows.length > 0
          ? content.rows.map(rowOf)
          : line(content.nothingDue, colours.quiet, { textStyle: 'subheadline', weight: 'semibold' }, 1)}
      </VStack>
    </VStack>
  );
}
