import { defineConfig } from 'vitest/config';

const backendOn = (database: string) => ({
  test: {
    name: database === 'sqlite' ? 'backend' : `backend-${database}`,
    include: ['backend/test/**/*.test.ts'],
    env: { TEST_DATABASE: database },
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'domain',
          include: ['domain/test/**/*.test.ts'],
          setupFiles: 'domain/test/support/seed.ts',
          testTimeout: 30_000,
        },
      },
      backendOn('sqlite'),
      ...(process.env.TEST_POSTGRES_URL ? [backendOn('postgres')] : []),
    ],
  },
});
