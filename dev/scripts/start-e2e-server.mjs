import { getE2eEnvironment } from './environment.js';
import {
  listServerProcesses,
  prepareDatabase,
  runProcesses,
} from './server-processes.mjs';

const environment = getE2eEnvironment();

prepareDatabase(environment, '--reset');
await runProcesses(listServerProcesses(environment), environment);
