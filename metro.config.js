const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
const REAL_SETUP = path.join(__dirname, 'src', 'appSetup.ts');
const DEMO_SETUP = path.join(__dirname, 'src', 'demo', 'index.tsx');

// The demo is chosen while bundling, so a phone's release holds no simulator to fall back to.
config.resolver.resolveRequest = (context, name, platform) => {
  const resolved = context.resolveRequest(context, name, platform);
  const isDemo = platform === 'web' || process.env.MOTOR_DEMO === '1';
  return isDemo && resolved.filePath === REAL_SETUP ? { type: 'sourceFile', filePath: DEMO_SETUP } : resolved;
};

// Each module is loaded at its first use, so launch does not pay for the motor's screens.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
