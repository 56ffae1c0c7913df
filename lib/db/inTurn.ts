import { Mutex } from 'es-toolkit/promise';

/** Returns a runner that starts each task when the one before it has settled. */
export function inTurn(): <T>(task: () => Promise<T>) => Promise<T> {
  const mutex = new Mutex();
  return (task) =>
    mutex
      .acquire()
      .then(task)
      .finally(() => mutex.release());
}
