'use no memo';
// The library calls these components as plain functions: they cannot use hooks, or return a fragment or null.

import { PixelRatio } from 'react-native';
import {
  type ClickActionProps,
  FlexWidget,
  type FlexWidgetStyle,
  TextWidget,
  type TextWidgetStyle,
} from 'react-native-android-widget';
import { type Palette, PALETTES } from '../constants/palette';
import { radius, space } from '../constants/theme';
import type { WidgetContent, WidgetRow } from '../services/widget';
import { type Metrics, metricsFor } from './androidMetrics';
import type { WidgetSize } from './definition';

const ROW_SLOTS = 3;

type Look = Metrics & { palette: Palette };

const opening = (uri: string, accessibilityLabel: string): ClickActionProps => ({
  clickAction: 'OPEN_URI',
  clickActionData: { uri },
  accessibilityLabel,
});

function Line({ text, ...style }: { text: string } & TextWidgetStyle) {
  return <TextWidget text={text} maxLines={1} truncate="END" allowFontScaling={false} style={style} />;
}

function Header({ content: { heading, overdue, link }, look }: { content: WidgetContent; look: Look }) {
  const { palette } = look;
  return (
    <FlexWidget
      {...opening(link, overdue ? `${heading}, ${overdue}` : heading)}
      style={{ ...styles.line, paddingHorizontal: look.inset, paddingVertical: look.gap / 2 }}
    >
      <FlexWidget style={styles.spareWidth}>
        <Line text={heading} color={palette.strong} fontSize={look.mainText} fontWeight="800" />
      </FlexWidget>
      <Line text={overdue} color={palette.tones.red.ink} fontSize={look.smallText} fontWeight="600" />
    </FlexWidget>
  );
}

function Row({ row, look }: { row: WidgetRow; look: Look }) {
  const { palette } = look;
  const { ink, tint } = palette.tones[row.urgency];
  const date = <Line text={row.date} color={palette.quiet} fontSize={look.smallText} fontWeight="400" />;
  return (
    <FlexWidget
      {...opening(row.link, row.spoken)}
      style={{
        ...styles.line,
        ...styles.row,
        marginTop: look.gap,
        paddingLeft: look.inset,
        paddingRight: look.inset - space.xs,
        borderRadius: look.rowRadius,
        borderColor: palette.hairline,
        backgroundColor: palette.panel,
      }}
    >
      <FlexWidget style={styles.spareWidth}>
        <Line text={row.title} color={palette.strong} fontSize={look.mainText} fontWeight="600" />
        {look.isDateBelow && date}
      </FlexWidget>
      {!look.isDateBelow && date}
      <FlexWidget style={{ ...styles.pill, paddingVertical: look.pillPadding, backgroundColor: tint }}>
        <Line text={row.daysLeft} color={ink} fontSize={look.smallText} fontWeight="600" />
      </FlexWidget>
    </FlexWidget>
  );
}

/** Takes the place of missing rows, so that a row is as tall alone as among three. */
function SpareSlots({ content, look }: { content: WidgetContent; look: Look }) {
  const message = content.rows.length === 0 ? content.nothingDue : '';
  return (
    <FlexWidget
      {...opening(content.link, message || content.heading)}
      style={{ ...styles.spareSlots, flex: ROW_SLOTS - content.rows.length }}
    >
      <Line text={message} color={look.palette.quiet} fontSize={look.mainText} fontWeight="600" />
    </FlexWidget>
  );
}

function Panel({ content, look }: { content: WidgetContent; look: Look }) {
  return (
    <FlexWidget style={{ ...styles.panel, paddingTop: look.top, backgroundColor: look.palette.page }}>
      <Header content={content} look={look} />
      {content.rows.map((row) => (
        <Row key={row.link} row={row} look={look} />
      ))}
      {content.rows.length < ROW_SLOTS && <SpareSlots content={content} look={look} />}
    </FlexWidget>
  );
}

/** Both themes at once: the launcher switches between them without asking the app. */
export function androidLayout(content: WidgetContent, size: WidgetSize) {
  const metrics = metricsFor(size, PixelRatio.getFontScale());
  const panelIn = (palette: Palette) => <Panel content={content} look={{ ...metrics, palette }} />;
  return { light: panelIn(PALETTES.light), dark: panelIn(PALETTES.dark) };
}

// `flex` is a LinearLayout weight, which shares out only the space left over, hence the sizes of 0.
const styles = {
  panel: { width: 'match_parent', height: 'match_parent', padding: space.s, borderRadius: radius.hero },
  line: { width: 'match_parent', flexDirection: 'row', alignItems: 'center' },
  row: { flex: 1, height: 0, borderWidth: 1 },
  spareWidth: { flex: 1, width: 0, marginRight: space.xs },
  spareSlots: { width: 'match_parent', height: 0, alignItems: 'center', justifyContent: 'center' },
  pill: { marginLeft: space.xs, paddingHorizontal: space.s, borderRadius: radius.card },
} satisfies Record<string, FlexWidgetStyle>;
