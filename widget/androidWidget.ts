import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';
import type { Adapters } from '../services/adapters';
import { openServices } from '../services/services';
import type { WidgetFeed } from '../services/widget';
import { androidLayout } from './androidLayout';
import { WIDGET_NAME } from './definition';

export async function redraw(feed: WidgetFeed): Promise<void> {
  // Read first: the library does not await `renderWidget`, so a failure in there would reach no caller.
  const content = feed.current();
  await requestWidgetUpdate({
    widgetName: WIDGET_NAME,
    renderWidget: (size) => androidLayout(content, size),
  });
}

/** Android runs the task when a widget is placed or resized, and every half hour, with or without the screens. */
export function registerTask(adapters: Adapters): void {
  registerWidgetTaskHandler(({ widgetInfo, renderWidget }) =>
    openServices(adapters)
      .then(({ widget }) => {
        try {
          renderWidget(androidLayout(widget.contentNow(), widgetInfo));
        } catch (error) {
          // Reminders are topped up even if the widget cannot be drawn.
          adapters.system.logError(error);
        }
        return widget.topUpDaily();
      })
      .catch(adapters.system.logError),
  );
}
