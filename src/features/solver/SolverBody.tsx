import type { ReactNode } from 'react'
import Scroller from '../../components/ui/Scroller'
import Statement from '../../components/ui/Statement'
import Examples from './Examples'
import SeriesForm from './SeriesForm'
import SolutionCard from './SolutionCard'
import { editSeries, replaceSeries, solveSeries, useSolverForm } from './solverForm'

export default function SolverBody(): ReactNode {
  const { text, error, solution, turn } = useSolverForm()
  return (
    <Scroller>
      <SeriesForm
        text={text}
        error={error}
        onEdit={editSeries}
        onReplace={replaceSeries}
        onSolve={solveSeries}
      />
      <Examples onPick={replaceSeries} />
      {solution ? (
        <SolutionCard key={turn} solution={solution} onCorrect={solveSeries} />
      ) : (
        <Statement
          icon="sparkles"
          title="See the rule"
          sentence="Type a series or tap an example. Use “?” for a missing term."
        />
      )}
    </Scroller>
  )
}
