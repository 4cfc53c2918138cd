import { DEV_PROJECT } from '../../dev/emulator'
import { bundledQuestions } from '../../src/questions/bundle'
import { spreadKinds } from '../../src/questions/deal'
import { DIFFICULTIES, type Difficulty, QUIZ_LENGTH } from '../../src/questions/question'
import { type Row, seedQuestions } from './seed'

/**
 * The bundled bank as an editor would have entered it. Every tenth Medium row is malformed and the
 * rows come in whole tens, so any ten in a row, wrapped around or not, hold exactly one bad row.
 */
function createLevelRows(difficulty: Difficulty): Row[] {
  const bank = spreadKinds(bundledQuestions(difficulty))
  const questions = bank.slice(bank.length % QUIZ_LENGTH)
  return questions.map(({ source: _source, ...fields }, index) => ({
    ...fields,
    ...(difficulty === 'medium' && index % QUIZ_LENGTH === 0 && { answer: 'malformed on purpose' }),
    active: true,
    randomKey: index / questions.length,
  }))
}

export function seedDevProject(projectId = DEV_PROJECT): Promise<void> {
  return seedQuestions(projectId, DIFFICULTIES.flatMap(createLevelRows))
}
