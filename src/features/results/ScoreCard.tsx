import type { ReactNode } from 'react'
import Headline from '../../components/ui/Headline'
import { QUIZ_LENGTH } from '../../questions/question'
import type { Results } from '../../quiz/results'
import { levels } from '../levels'

export default function ScoreCard({ results }: { results: Results }): ReactNode {
  return (
    <Headline
      overline={`${levels[results.difficulty].name} · finished`}
      figure={`${results.correctCount}/${QUIZ_LENGTH}`}
      spoken={`${results.correctCount} out of ${QUIZ_LENGTH}`}
      remark={remarkOn(results)}
    />
  )
}

function remarkOn({ difficulty, correctCount, newBest }: Results): string {
  if (newBest) return `Your best on ${levels[difficulty].name} so far`
  if (correctCount === QUIZ_LENGTH) return 'Every one right'
  return `${QUIZ_LENGTH - correctCount} to learn from below`
}
