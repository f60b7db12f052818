import { AsyncLocalStorage } from 'node:async_hooks';

const clients = new AsyncLocalStorage();

/** Runs `work`, and counts the feed requests and reading that it causes against the share of `client`. */
export const onBehalfOf = (client, work) => clients.run(client, work);

export const currentClient = () => clients.getStore() ?? 'the server';
