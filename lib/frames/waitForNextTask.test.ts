import { createQueryClient } from './queryClient';
import { waitForNextTask } from './waitForNextTask';

test('an event that arrives during one task runs before the next waiting task', async () => {
  const client = createQueryClient();
  const events = [];

  await Promise.all([
    waitForNextTask(client).then(() => setTimeout(() => events.push('sensor sample'), 0)),
    waitForNextTask(client).then(() => events.push('second task')),
  ]);

  expect(events).toEqual(['sensor sample', 'second task']);
});
