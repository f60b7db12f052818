// A browser has no home screen. Each phone has its twin of this file.
export const hasWidgets = false;

export const showSnapshot = async () => {};

export const onSnapshotWanted = () => {};
