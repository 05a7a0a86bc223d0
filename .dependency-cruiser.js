// ESLint's import/no-cycle skips type imports, through which services can also depend on each other in a circle.
module.exports = {
  forbidden: [{ name: 'no-import-cycle', severity: 'error', from: {}, to: { circular: true } }],
  options: {
    exclude: '(^|/)(node_modules|dist|lib|generated|test-results|\\.dev|\\.expo)/',
    tsConfig: { fileName: 'tsconfig.json' },
    tsPreCompilationDeps: true,
  },
};
