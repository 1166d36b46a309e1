import { fileURLToPath } from 'node:url';
import { Piscina } from 'piscina';

type Work<Order, Answer> = (order: Order) => Promise<Answer>;

// An error loses its code on leaving a thread but keeps its cause, so the code travels as that.
const packed = ({ message, stack, code }: NodeJS.ErrnoException): Error =>
  Object.assign(new Error(message, { cause: { code } }), { stack });
const unpacked = (error: Error): Error => Object.assign(error, error.cause);

/** A thread that runs a script beside this bundle. If it ends, its orders fail and another takes its place. */
export function threadOf<Order, Answer>(
  script: string,
  databaseFile: string,
  { ordersAtOnce, youngHeapMb }: { ordersAtOnce: number; youngHeapMb: number },
): { ask: Work<Order, Answer>; close: () => Promise<void> } {
  // Given with each order, so that a failure to load it fails that order and not the server.
  const filename = fileURLToPath(new URL(script, import.meta.url));
  const pool = new Piscina<Order, Answer>({
    workerData: databaseFile,
    minThreads: 1,
    maxThreads: 1,
    concurrentTasksPerWorker: ordersAtOnce,
    stricterFIFO: true,
    recordTiming: false,
    resourceLimits: { maxYoungGenerationSizeMb: youngHeapMb },
  });
  return {
    ask: (order) => pool.run(order, { filename }).catch((error: Error) => Promise.reject(unpacked(error))),
    close: () => pool.close(),
  };
}

/** What a thread's script exports. The first order calls `open`, so that a failure to connect fails only that order. */
export function threadWork<Order, Answer>(open: (databaseFile: string) => Work<Order, Answer>): Work<Order, Answer> {
  let work: Work<Order, Answer> | undefined;
  return async (order) => {
    try {
      work ??= open(Piscina.workerData as string);
      return await work(order);
    } catch (error) {
      throw packed(error as Error);
    }
  };
}
