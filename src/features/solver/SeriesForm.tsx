import { memo, useRef, useState, type ReactNode } from 'react'
import { StyleSheet, type TextInput } from 'react-native'
import Field from '../../components/ui/Field'
import Icon from '../../components/ui/Icon'
import Tappable from '../../components/ui/Tappable'
import KeyRow from './KeyRow'

type Selection = { start: number; end: number }

type Props = {
  text: string
  error: string | null
  onEdit: (text: string) => void
  onReplace: (text: string) => void
  onSolve: (text: string) => void
}

function SeriesForm({ text, error, onEdit, onReplace, onSolve }: Props): ReactNode {
  const input = useRef<TextInput>(null)
  const selection = useRef<Selection>(null)
  // The text that the selection is in. A series put in from elsewhere has its caret at the end.
  const selectedIn = useRef(text)
  // Set only just after a key press: a selection that is always controlled fights the keyboard.
  const [caret, setCaret] = useState<Selection>()

  function edit(edited: string): void {
    selectedIn.current = edited
    setCaret(undefined)
    onEdit(edited)
  }

  function insert(characters: string): void {
    const atEnd = { start: text.length, end: text.length }
    const { start, end } = (selectedIn.current === text && selection.current) || atEnd
    edit(text.slice(0, start) + characters + text.slice(end))
    selection.current = { start: start + characters.length, end: start + characters.length }
    setCaret(selection.current)
    input.current?.focus()
  }

  function clear(): void {
    onReplace('')
    input.current?.focus()
  }

  return (
    <>
      <Field
        ref={input}
        label="Series"
        placeholder="3 or more terms"
        returnKeyType="go"
        value={text}
        error={error}
        selection={caret}
        onChangeText={edit}
        onSelectionChange={({ nativeEvent }) => {
          selection.current = nativeEvent.selection
          if (input.current?.isFocused()) selectedIn.current = text
          setCaret(undefined)
        }}
        onSubmitEditing={() => onSolve(text)}
        accessory={
          text !== '' && (
            <Tappable aria-label="Clear the series" onPress={clear} style={styles.clear}>
              <Icon name="close-circle" />
            </Tappable>
          )
        }
      />
      <KeyRow onKey={insert} onSolve={() => onSolve(text)} />
    </>
  )
}

export default memo(SeriesForm)

const styles = StyleSheet.create({
  clear: { alignItems: 'center', justifyContent: 'center' },
})
