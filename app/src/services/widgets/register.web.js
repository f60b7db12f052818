// A browser has no widgets and no background task.
export const scheduleWidgetRefresh = () => {};
