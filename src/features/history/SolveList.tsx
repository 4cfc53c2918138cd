import type { ReactNode } from 'react'
import { FlatList, StyleSheet } from 'react-native'
import Column from '../../components/ui/Column'
import { deleteSolve, loadOlderSolves, type SolveRecord } from '../../history/history'
import { announce } from '../../lib/announce'
import { space } from '../../theme/metrics'
import SolveRow from './SolveRow'

type Props = { solves: SolveRecord[]; onOpen: (text: string) => void }

export default function SolveList({ solves, onOpen }: Props): ReactNode {
  return (
    <FlatList
      role="list"
      aria-label="Past solves"
      data={solves}
      renderItem={({ item }) => (
        <Column role="listitem" style={styles.item}>
          <SolveRow solve={item} onOpen={onOpen} onDelete={remove} />
        </Column>
      )}
      initialNumToRender={6}
      windowSize={5}
      maxToRenderPerBatch={5}
      onEndReached={loadOlderSolves}
      contentContainerStyle={styles.content}
    />
  )
}

function remove(id: string): void {
  deleteSolve(id)
  announce('Deleted')
}

const styles = StyleSheet.create({
  content: { paddingBottom: space.lg, paddingTop: space.xs },
  item: { paddingBottom: space.sm },
})
