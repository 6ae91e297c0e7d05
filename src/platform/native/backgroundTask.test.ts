import { getStatusAsync, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { backgroundTask, defineBackgroundTask } from './backgroundTask';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 'success', Failed: 'failed' },
  BackgroundTaskStatus: { Restricted: 'restricted', Available: 'available' },
  getStatusAsync: jest.fn(),
  registerTaskAsync: jest.fn(),
}));

function defineAndGetTask(runTask) {
  defineBackgroundTask(runTask);
  const [name, execute] = jest.mocked(defineTask).mock.lastCall;
  return { name, execute };
}

beforeEach(() => jest.clearAllMocks());

it('registers the defined task at the 15-minute minimum interval', async () => {
  jest.mocked(getStatusAsync).mockResolvedValue('available');
  const { name } = defineAndGetTask(async () => {});

  await backgroundTask.registerTask();

  expect(registerTaskAsync).toHaveBeenCalledWith(name, { minimumInterval: 15 });
});

it('registers nothing where background tasks are restricted', async () => {
  jest.mocked(getStatusAsync).mockResolvedValue('restricted');

  await backgroundTask.registerTask();

  expect(registerTaskAsync).not.toHaveBeenCalled();
});

it('reports success when the task resolves', async () => {
  const { execute } = defineAndGetTask(async () => {});

  expect(await execute()).toBe('success');
});

it('reports failure when the task rejects', async () => {
  const { execute } = defineAndGetTask(() => Promise.reject(new Error('Network Error')));

  expect(await execute()).toBe('failed');
});
