const appConfig = require('../app.config');

const APPLICATION_ID = `${appConfig.android.package}.dev`;

module.exports = {
  ...appConfig,
  ios: { ...appConfig.ios, bundleIdentifier: APPLICATION_ID },
  android: { ...appConfig.android, package: APPLICATION_ID },
  extra: { ...appConfig.extra, apiPort: process.env.HANJAN_API_PORT ?? '8000' },
};
