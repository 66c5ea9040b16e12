/** Names the widget's native class on both systems. Renaming it removes the widgets that people have placed. */
export const WIDGET_NAME = 'NextDue';

/** The least that Android gives four cells by two, in dp. */
export const SMALLEST_SIZE = { width: 250, height: 110 };

export type WidgetSize = typeof SMALLEST_SIZE;
