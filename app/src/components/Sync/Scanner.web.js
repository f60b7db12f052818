// In a browser expo-camera fetches its decoder from a CDN, so there the code is typed or pasted.
export const canScan = false;

export const Scanner = () => null;
