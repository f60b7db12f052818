/** Claims the server's `/s/<code>` pages, so that a share link opens the app where it is installed. */
module.exports = function withShareLinks(config) {
  const address = process.env.EXPO_PUBLIC_SERVER_URL;
  if (!address?.startsWith('https://')) return config;
  const { hostname } = new URL(address);
  const shareLinks = {
    action: 'VIEW',
    autoVerify: true,
    category: ['BROWSABLE', 'DEFAULT'],
    data: [{ scheme: 'https', host: hostname, pathPrefix: '/s/' }],
  };
  return {
    ...config,
    ios: { ...config.ios, associatedDomains: [`applinks:${hostname}`] },
    android: { ...config.android, intentFilters: [shareLinks] },
  };
};
