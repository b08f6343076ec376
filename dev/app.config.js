const createAppConfig = require('../app.config');

module.exports = (context) => {
  const appConfig = createAppConfig(context);
  const applicationId = `${appConfig.android.package}.dev`;
  return {
    ...appConfig,
    ios: { ...appConfig.ios, bundleIdentifier: applicationId },
    android: { ...appConfig.android, package: applicationId },
    extra: { ...appConfig.extra, apiPort: process.env.EXPO_PUBLIC_API_PORT ?? '8000' },
  };
};
