import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Card from '../../components/ui/Card'
import { useCramped } from '../../components/ui/useColumn'
import Words from '../../components/ui/Words'
import type { LevelFigures } from '../../progress/figures'
import { DIFFICULTIES, type Difficulty } from '../../questions/question'
import { colors } from '../../theme/colors'
import { space, stroke } from '../../theme/metrics'
import { levels } from '../levels'

const COLUMNS = ['Attempts', 'Correct', 'Accuracy']

export default function LevelTable({
  figures,
}: {
  figures: Record<Difficulty, LevelFigures>
}): ReactNode {
  const nameCell = useCramped() ? styles.ownLine : styles.name
  return (
    <Card role="table" aria-label="By level" style={styles.table}>
      <View role="row" style={styles.row}>
        <Words role="columnheader" voice="mark" color="slate" style={nameCell}>
          Level
        </Words>
        {COLUMNS.map((column) => (
          <Words key={column} role="columnheader" voice="mark" color="slate" style={styles.cell}>
            {column}
          </Words>
        ))}
      </View>
      {DIFFICULTIES.map((difficulty) => {
        const { name } = levels[difficulty]
        const { attempts, correct, accuracy } = figures[difficulty]
        // A phone's screen reader knows no tables, so each row names its columns.
        const spoken =
          accuracy === null
            ? 'not played'
            : `${attempts} attempts, ${correct} correct, accuracy ${accuracy}%`
        return (
          <View
            key={difficulty}
            accessible
            role="row"
            aria-label={`${name}: ${spoken}`}
            style={[styles.row, styles.ruled]}
          >
            <Words role="rowheader" voice="label" style={nameCell}>
              {name}
            </Words>
            {[attempts, correct, accuracy === null ? '–' : `${accuracy}%`].map((value, index) => (
              <Words key={index} role="cell" voice="rule" style={styles.cell}>
                {value}
              </Words>
            ))}
          </View>
        )
      })}
    </Card>
  )
}

const styles = StyleSheet.create({
  table: { gap: 0, paddingVertical: space.xs },
  row: { alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap', paddingVertical: space.sm },
  ruled: { borderColor: colors.sand, borderTopWidth: stroke.thin },
  name: { width: '25%' },
  ownLine: { width: '100%' },
  cell: { flexBasis: '24%', flexGrow: 1, textAlign: 'right' },
})
