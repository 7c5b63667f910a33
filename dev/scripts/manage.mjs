// Runs a Django management command with the dev settings.
import { spawnSync } from 'node:child_process';

const { status } = spawnSync(
  'poetry',
  ['-C', 'server', 'run', 'python', 'manage.py', ...process.argv.slice(2)],
  {
    stdio: 'inherit',
    env: { ...process.env, DJANGO_SETTINGS_MODULE: 'dev.settings' },
  }
);
process.exit(status ?? 1);
