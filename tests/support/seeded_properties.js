require('fast-check').configureGlobal({ seed: 2027, numRuns: 150 });
