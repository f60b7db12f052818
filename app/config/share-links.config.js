const { serverHost } = require('./server-address.config');

/** Makes the server's `/s/<code>` links open the app, where it is installed. */
module.exports = function withShareLinks(config) {
  const host = serverHost();
  if (!host) return config;
  const shareLinks = {
    action: 'VIEW',
    autoVerify: true,
    category: ['BROWSABLE', 'DEFAULT'],
    data: [{ scheme: 'https', host, pathPrefix: '/s/' }],
  };
  return {
    ...config,
    ios: { ...config.ios, associatedDomains: [`applinks:${host}`] },
    android: { ...config.android, intentFilters: [shareLinks] },
  };
};
