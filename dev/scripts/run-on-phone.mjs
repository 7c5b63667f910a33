// Builds and starts the app on `ios` or `android`, against the servers of `npm run dev`.
import { spawnSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { getDevEnvironment } from './environment.js';

const ENV_FILE = '.local/phone.env';
const [platform, ...cliArguments] = process.argv.slice(2);
const { ANDROID_HOME, API_PORT, METRO_PORT } = getDevEnvironment();

function runCommand(command, commandArguments) {
  const { status, error } = spawnSync(command, commandArguments, {
    stdio: 'inherit',
    env: { ...process.env, APP_LINK_HOST: 'localhost', ENVFILE: ENV_FILE },
  });
  if (status !== 0) {
    console.error(error?.message ?? `${command} exited with status ${status}.`);
    process.exit(1);
  }
}

mkdirSync(path.dirname(ENV_FILE), { recursive: true });
writeFileSync(ENV_FILE, `API_URL=http://localhost:${API_PORT}/api/v1\n`);

runCommand('react-native', [
  `run-${platform}`,
  '--no-packager',
  '--port',
  METRO_PORT,
  ...cliArguments,
]);
if (platform === 'android') {
  // This runs last, because the command above starts the emulator.
  const adbPath = ANDROID_HOME
    ? path.join(ANDROID_HOME, 'platform-tools/adb')
    : 'adb';
  runCommand(adbPath, ['reverse', `tcp:${API_PORT}`, `tcp:${API_PORT}`]);
}
