const createAppConfig = require('../app.config');

module.exports = (context) => {
  const appConfig = createAppConfig(context);
  const apiPort = process.env.EXPO_PUBLIC_API_PORT ?? '8000';
  return { ...appConfig, extra: { ...appConfig.extra, apiPort } };
};
