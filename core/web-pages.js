/** The addresses that open the browser app. The server and the service worker both answer them. */
export const WEB_PAGES = ['/', '/s/:code', '/portfolio/:portfolioId'];

/** The browser build's files in these folders are named after their contents, so never change. */
export const HASHED_FOLDERS = ['/_expo/', '/assets/'];
