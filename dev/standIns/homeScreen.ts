import { createSignal } from '../../services/signal';
import type { HomeWidget, WidgetContent } from '../../services/widget';
import { createInbox } from '../../test/fakes/inbox';

export const links = createInbox<string>();
export const widgetContent = createSignal<WidgetContent | null>(null);
export const homeWidget: HomeWidget = { redraw: async (feed) => widgetContent.set(feed.current()) };
