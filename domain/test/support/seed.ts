import fc from 'fast-check';

// The same cases on every run. PROPERTY_SEED and PROPERTY_RUNS search further.
fc.configureGlobal({
  seed: Number(process.env.PROPERTY_SEED ?? 200),
  numRuns: Number(process.env.PROPERTY_RUNS ?? 300),
});
