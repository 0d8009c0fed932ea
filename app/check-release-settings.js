// Gradle and Xcode run this before a release build, which would otherwise install and not work.
const { existsSync, readFileSync } = require('node:fs');
const { resolve } = require('node:path');
const { parseEnv } = require('node:util');

// react-native-config reads the same file.
const file = resolve(__dirname, process.env.ENVFILE || '.env');
const { SERVER_URL = '' } = existsSync(file) ? parseEnv(readFileSync(file, 'utf8')) : {};

if (!SERVER_URL.startsWith('https://') || !URL.canParse(SERVER_URL)) {
  console.error(`error: A release build needs SERVER_URL=https://… in ${file}`);
  process.exitCode = 1;
}
