import { once } from 'node:events';
import { mkdirSync } from 'node:fs';
import { createServer } from 'node:net';
import { getDevEnvironment } from './environment.js';
import {
  POETRY_RUN,
  exitWithMessage,
  listServerProcesses,
  prepareDatabase,
  runProcesses,
} from './server-processes.mjs';

const environment = getDevEnvironment();
const { API_PORT, METRO_PORT, PREVIEW_PORT, SMTP_PORT } = environment;

async function requireFreePort(variableName) {
  const port = environment[variableName];
  const server = createServer().listen(port, '127.0.0.1');
  try {
    await once(server, 'listening');
  } catch {
    exitWithMessage(
      `Port ${port} is in use. Free it, or set ${variableName} in .env.local.`
    );
  }
  server.close();
}

await Promise.all(
  ['API_PORT', 'METRO_PORT', 'PREVIEW_PORT', 'SMTP_PORT'].map(requireFreePort)
);
prepareDatabase(environment);
mkdirSync('server/.local', { recursive: true });

console.log(`
  App preview   http://localhost:${PREVIEW_PORT}
  Dev console   http://localhost:${API_PORT}/dev/
  Back office   http://localhost:${API_PORT}/admin/
  API           http://localhost:${API_PORT}/api/v1
  Metro         http://localhost:${METRO_PORT}
  SMTP catcher  localhost:${SMTP_PORT}

  Press Ctrl-C to stop.
`);

await runProcesses(
  {
    ...listServerProcesses(
      environment,
      '--reload --reload-dir curlew --reload-dir config --reload-dir dev'
    ),
    beat: `${POETRY_RUN} celery --app config --quiet beat --schedule .local/beat-schedule`,
    metro: `react-native start --port ${METRO_PORT} --no-interactive`,
    preview: 'vite dev/preview --logLevel warn',
  },
  environment
);
