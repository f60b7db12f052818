/** The host of the server that the build is for, if that has been set to an HTTPS address. */
function serverHost() {
  const address = URL.parse(process.env.EXPO_PUBLIC_SERVER_URL);
  return address?.protocol === 'https:' ? address.hostname : undefined;
}

/** A release build has no bundler to find a server beside, and Android's refuses plain HTTP. */
function checkReleaseAddress({ platform, dev }) {
  if (dev || !['ios', 'android'].includes(platform) || serverHost()) return;
  throw new Error(
    "A release build needs the server's HTTPS address. Set EXPO_PUBLIC_SERVER_URL, as in docs/phone.md.",
  );
}

module.exports = { serverHost, checkReleaseAddress };
