// A native build is installed and updated by its store.
export function startWebApp() {}

export async function promptToInstall() {}

export async function takeUpdate() {}
