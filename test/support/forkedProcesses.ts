// The server forks its workers from TypeScript source, and fork() passes these arguments on.
process.execArgv.push('--import', 'tsx');
