const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
const REAL_SETUP = path.join(__dirname, 'src', 'appSetup.ts');
const DEMO_SETUP = path.join(__dirname, 'src', 'demo', 'index.tsx');

// The choice is made while bundling, so a phone's release holds no simulator to fall back to.
config.resolver.resolveRequest = (context, name, platform) => {
  const resolved = context.resolveRequest(context, name, platform);
  const isDemo = platform === 'web' || process.env.MOTOR_DEMO === '1';
  return isDemo && resolved.filePath === REAL_SETUP ? { type: 'sourceFile', filePath: DEMO_SETUP } : resolved;
};

module.exports = config;
