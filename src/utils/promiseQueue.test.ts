import { createPromiseQueue } from './promiseQueue';

describe('createPromiseQueue', () => {
  it('starts an operation only after the previous one has settled', async () => {
    const enqueue = createPromiseQueue();
    const events: string[] = [];

    void enqueue(() => new Promise(setImmediate).then(() => events.push('first')));
    await enqueue(async () => events.push('second'));

    expect(events).toEqual(['first', 'second']);
  });

  it('passes a rejection only to the caller of that operation', async () => {
    const enqueue = createPromiseQueue();

    const results = await Promise.allSettled([
      enqueue(() => Promise.reject(new Error('EIO'))),
      enqueue(async () => 2),
    ]);

    expect(results).toMatchObject([{ status: 'rejected' }, { value: 2 }]);
  });
});
