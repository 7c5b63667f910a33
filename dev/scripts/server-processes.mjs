import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import concurrently from 'concurrently';
import { findExecutable } from './environment.js';

export const POETRY_RUN = 'poetry -C server run';

export function exitWithMessage(message) {
  console.error(message);
  process.exit(1);
}

/** Creates, migrates and seeds the database, or exits with the missing prerequisite. */
export function prepareDatabase(environment, flags = '') {
  if (!findExecutable('poetry')) {
    exitWithMessage(
      'Poetry is not on PATH. Install Poetry 2, then run `poetry -C server install`.'
    );
  }
  if (
    !existsSync('server/.venv/bin/django-admin') &&
    !environment.VIRTUAL_ENV
  ) {
    exitWithMessage(
      "The server's packages are missing. Run `poetry -C server install`."
    );
  }
  const { status } = spawnSync(
    `${POETRY_RUN} python manage.py prepare_database ${flags}`,
    {
      env: environment,
      shell: true,
      stdio: 'inherit',
    }
  );
  if (status !== 0) {
    process.exit(1);
  }
}

export function listServerProcesses(environment, uvicornFlags = '') {
  return {
    api: `${POETRY_RUN} uvicorn config.asgi:application --port ${environment.API_PORT} --log-level warning ${uvicornFlags}`,
    worker: `${POETRY_RUN} celery --app config --quiet worker --concurrency 2 --without-mingle --without-gossip`,
    mail: `${POETRY_RUN} python manage.py catch_mail`,
  };
}

/** Runs `commandsByName` until one exits or the user presses Ctrl-C, then stops them all. */
export async function runProcesses(commandsByName, environment) {
  const commands = Object.entries(commandsByName).map(([name, command]) => ({
    name,
    command,
    env: environment,
  }));
  try {
    await concurrently(commands, {
      killOthersOn: ['failure', 'success'],
      prefixColors: ['auto'],
    }).result;
  } catch {
    process.exitCode = 1;
  }
}
