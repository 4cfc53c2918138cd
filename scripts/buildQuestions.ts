import { writeFileSync } from 'node:fs'

import { buildBank } from './questions/buildBank'

for (const [difficulty, questions] of Object.entries(buildBank())) {
  // One question a line keeps a change to the bank readable in a diff.
  const lines = questions.map((question) => JSON.stringify(question))
  writeFileSync(`src/questions/bundled/${difficulty}.json`, `[\n${lines.join(',\n')}\n]\n`)
  console.log(`${difficulty}: ${questions.length} questions`)
}
