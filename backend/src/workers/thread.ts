import { Piscina } from 'piscina';

type Work<Order, Answer> = (order: Order) => Promise<Answer>;

/** A thread with a connection of its own. It starts at the first order, and again if it ends. */
export function threadOf<Order, Answer>(
  script: string,
  databaseFile: string,
  ordersAtOnce: number,
): { ask: Work<Order, Answer>; close: () => Promise<void> } {
  const pool = new Piscina<Order, Answer>({
    filename: new URL(script, import.meta.url).href,
    workerData: databaseFile,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: Infinity,
    concurrentTasksPerWorker: ordersAtOnce,
    stricterFIFO: true,
    recordTiming: false,
    resourceLimits: { maxYoungGenerationSizeMb: 4 },
  });
  return {
    ask: (order) =>
      pool.run(order).catch((error: Error) => {
        throw Object.assign(error, { code: error.cause });
      }),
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
      // An error loses its code on leaving a thread, but keeps its cause.
      const { message, stack, code } = error as NodeJS.ErrnoException;
      throw Object.assign(new Error(message, { cause: code }), { stack });
    }
  };
}
