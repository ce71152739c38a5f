import pLimit from 'p-limit';

/** Returns `enqueue(key, work)`, which runs `work` once the earlier work with that key has ended. */
export const createSerialQueues = () => {
  const queues = new Map();
  return (key, work) => {
    if (!queues.has(key)) queues.set(key, { limit: pLimit(1), length: 0 });
    const queue = queues.get(key);
    queue.length += 1;
    return queue.limit(work).finally(() => {
      queue.length -= 1;
      if (!queue.length) queues.delete(key);
    });
  };
};
