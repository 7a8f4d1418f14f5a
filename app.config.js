/** The demo has its own id and name, so it installs beside the real app and cannot be mistaken for it. */
module.exports = ({ config }) => {
  if (process.env.MOTOR_DEMO !== '1') return config;
  return {
    ...config,
    name: 'Solar Motor Demo',
    scheme: `${config.scheme}-demo`,
    ios: { ...config.ios, bundleIdentifier: `${config.ios.bundleIdentifier}.demo` },
    android: { ...config.android, package: `${config.android.package}.demo` },
  };
};
