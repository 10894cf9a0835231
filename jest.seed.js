// Property tests repeat exactly. SEED=123 explores other inputs.
require('fast-check').configureGlobal({ seed: Number(process.env.SEED ?? 2027) });
