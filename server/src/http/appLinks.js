/** Lets phones open the link to a ringing call in the app and not in a browser. */
export function serveAppLinks(app, settings) {
  const {appleTeam, appleBundleId, androidCertSha256, googlePackage} = settings;
  const publish = (name, body) =>
    app.get(`/.well-known/${name}`, {schema: {hide: true}}, async () => body);

  if (appleTeam) {
    publish('apple-app-site-association', {
      applinks: {
        details: [
          {
            appIDs: [`${appleTeam}.${appleBundleId}`],
            components: [{'/': '/app/call/*'}],
          },
        ],
      },
    });
  }
  if (androidCertSha256) {
    publish('assetlinks.json', [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: googlePackage,
          sha256_cert_fingerprints: androidCertSha256,
        },
      },
    ]);
  }
}
