import fc from 'fast-check';

fc.configureGlobal({ seed: 589, numRuns: 300 });
