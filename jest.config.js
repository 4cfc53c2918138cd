const node = { testEnvironment: 'node', transform: { '\\.[jt]s$': 'babel-jest' } }

module.exports = {
  projects: [{ ...node, displayName: 'logic', testMatch: ['**/__tests__/**/*.test.ts'] }],
}
