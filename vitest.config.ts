import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'unit',
          isolate: false,
          setupFiles: 'test/support/restore-globals.ts',
          include: ['{apps,packages,dev,bench}/**/*.test.ts'],
          testTimeout: 30_000,
        },
      },
      {
        test: {
          name: 'api',
          include: ['test/api/**/*.test.ts'],
          globalSetup: 'test/support/template-database.ts',
          // Each worker holds up to two connection pools, and PostgreSQL allows 100 connections by default.
          maxWorkers: 3,
          // Each file has its own server and database. Importing the server takes longer than most files run.
          isolate: false,
          setupFiles: 'test/support/restore-globals.ts',
          sequence: { groupOrder: 1 },
          testTimeout: 60_000,
          hookTimeout: 60_000,
          expect: { poll: { timeout: 20_000, interval: 20 } },
        },
      },
      {
        test: {
          name: 'faults',
          include: ['test/faults/*.test.ts'],
          sequence: { groupOrder: 2 },
          testTimeout: 180_000,
          hookTimeout: 60_000,
          // Longer than the 30 s between the server's sweeps for lost signals.
          expect: { poll: { timeout: 60_000, interval: 20 } },
        },
      },
    ],
  },
});
