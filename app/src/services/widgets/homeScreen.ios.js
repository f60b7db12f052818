import { ExtensionStorage } from '@bacons/apple-targets';
import { appGroup, snapshotKey } from '../../../config/widgets.json';

export const hasWidgets = true;

export async function showSnapshot(snapshot) {
  new ExtensionStorage(appGroup).set(snapshotKey, JSON.stringify(snapshot));
  ExtensionStorage.reloadWidget();
}

/** WidgetKit reads the app group by itself, and never asks the app. */
export const onSnapshotWanted = () => {};
