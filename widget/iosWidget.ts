import { createWidget } from 'expo-widgets';
import { type Palette, PALETTES } from '../constants/palette';
import type { WidgetFeed } from '../services/widget';
import { WIDGET_NAME } from './definition';
import { iosLayout, type WidgetColours } from './iosLayout';

function coloursIn({ page, panel, strong, quiet, tones: { red, amber, grey } }: Palette): WidgetColours {
  return { page, panel, strong, quiet, red, amber, grey };
}

// The layout cannot import the palette, so every entry carries its colours.
const themes = { light: coloursIn(PALETTES.light), dark: coloursIn(PALETTES.dark) };
const widget = createWidget(WIDGET_NAME, iosLayout);

export async function redraw(feed: WidgetFeed): Promise<void> {
  widget.updateTimeline(
    feed.timeline().map(({ at, content }) => ({ date: new Date(at), props: { content, themes } })),
  );
}
