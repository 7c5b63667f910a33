// The addresses that the dev tools use. `.env.local` and the environment override them.
const { existsSync } = require('node:fs');
const path = require('node:path');

const DEFAULTS = {
  DATABASE_URL: 'postgres://localhost:5432/curlew',
  API_PORT: '8000',
  PREVIEW_PORT: '5173',
  SMTP_PORT: '1025',
  METRO_PORT: '8081',
};
const E2E_PORT_OFFSET = 100;
const LOCAL_ENV_FILE = path.join(__dirname, '../../.env.local');
const MACOS_CHROMIUM_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

function getDevEnvironment() {
  if (existsSync(LOCAL_ENV_FILE)) {
    process.loadEnvFile(LOCAL_ENV_FILE);
  }
  return {
    ...DEFAULTS,
    ...process.env,
    DJANGO_SETTINGS_MODULE: 'dev.settings',
  };
}

/** A separate database and ports, so that end-to-end tests run beside `npm run dev`. */
function getE2eEnvironment() {
  const environment = getDevEnvironment();
  const databaseUrl = new URL(environment.DATABASE_URL);
  databaseUrl.pathname += '_e2e';
  const offsetPort = (name) =>
    String(Number(environment[name]) + E2E_PORT_OFFSET);
  return {
    ...environment,
    DATABASE_URL: databaseUrl.href,
    API_PORT: offsetPort('API_PORT'),
    PREVIEW_PORT: offsetPort('PREVIEW_PORT'),
    SMTP_PORT: offsetPort('SMTP_PORT'),
  };
}

function findExecutable(name) {
  return process.env.PATH.split(path.delimiter)
    .map((directory) => path.join(directory, name))
    .find((filePath) => existsSync(filePath));
}

function findChromium() {
  const chromiumPath =
    process.env.CHROMIUM_PATH ??
    ['chromium', 'chromium-browser', 'google-chrome']
      .map(findExecutable)
      .find(Boolean) ??
    MACOS_CHROMIUM_PATHS.find((filePath) => existsSync(filePath));
  if (!chromiumPath) {
    throw new Error(
      'Chromium is not on PATH. Install it, or set CHROMIUM_PATH.'
    );
  }
  return chromiumPath;
}

module.exports = {
  findChromium,
  findExecutable,
  getDevEnvironment,
  getE2eEnvironment,
};
