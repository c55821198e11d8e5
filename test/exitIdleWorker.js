// Jest gives a worker 500 ms to exit, and V8 takes longer to free the heap of the whole-app tests.
// `process.exit` skips that. A leaked timer or handle prevents `beforeExit`, so Jest still reports it.
if (process.env.JEST_WORKER_ID) process.once('beforeExit', () => process.exit());
