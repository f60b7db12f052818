const hidden = { schema: { hide: true } };

/** The files that iOS and Android fetch before they let a share link open the app. */
export default async function appLinkRoutes(app, { config }) {
  const { iosAppId, androidAppId, androidCertSha256 } = config;
  if (iosAppId) {
    app.get('/.well-known/apple-app-site-association', hidden, async () => ({
      applinks: { details: [{ appIDs: [iosAppId], components: [{ '/': '/s/*' }] }] },
    }));
  }
  if (androidCertSha256) {
    app.get('/.well-known/assetlinks.json', hidden, async () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: androidAppId,
          sha256_cert_fingerprints: androidCertSha256,
        },
      },
    ]);
  }
}
