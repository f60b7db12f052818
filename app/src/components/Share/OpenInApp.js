/** Only the browser build has an app to hand over to. */
export const OpenInApp = () => null;
