import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';
import { androidWidgets } from '../../../config/widgets.json';
import { TickersWidget } from './TickersWidget.js';

export const hasWidgets = true;

const draw = (snapshot, widgetName) => (
  <TickersWidget
    snapshot={snapshot}
    size={widgetName === androidWidgets.small ? 'small' : 'medium'}
  />
);

export const showSnapshot = (snapshot) =>
  Promise.all(
    Object.values(androidWidgets).map((widgetName) =>
      requestWidgetUpdate({ widgetName, renderWidget: () => draw(snapshot, widgetName) }),
    ),
  );

/** Android wakes the app, with no screen, to draw a widget that was added or resized. */
export const onSnapshotWanted = (loadSnapshot) =>
  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
    renderWidget(draw(await loadSnapshot(), widgetInfo.widgetName));
  });
