import { AppRegistry } from 'react-native';
import type { TaskProvider } from 'react-native';

// A library can register its task at import, so this records from the start of the test file.
const tasksByName = new Map<string, TaskProvider>();
AppRegistry.registerHeadlessTask = (taskName, getTask) => {
  tasksByName.set(taskName, getTask);
};

/** Runs the task last registered as `taskName`, as Android does when the app has no activity. */
export function startHeadlessTask(
  taskName: string,
  data: object
): Promise<void> {
  const getTask = tasksByName.get(taskName);
  if (getTask === undefined) {
    throw new Error(`No headless task is registered as ${taskName}.`);
  }
  return getTask()(data);
}
