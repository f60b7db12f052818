import { createURL } from 'expo-linking';
import { scheme } from '../../config/widgets.json';
import { serverUrl } from '../api/client';

const PATHS = {
  Portfolio: ({ portfolioId }) => `/portfolio/${encodeURIComponent(portfolioId)}`,
  SharedPortfolio: ({ code }) => `/s/${encodeURIComponent(code)}`,
};

export const linking = {
  prefixes: [createURL('/'), `${scheme}://`, serverUrl('')],
  config: {
    initialRouteName: 'Tabs',
    screens: { Tabs: '', Portfolio: 'portfolio/:portfolioId', SharedPortfolio: 's/:code' },
  },
  // The browser's address names only what can be opened again after a reload.
  getPathFromState({ routes }) {
    const route = routes.findLast(({ name }) => PATHS[name]);
    return route ? PATHS[route.name](route.params) : '/';
  },
};
