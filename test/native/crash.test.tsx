import { fireEvent, render, screen } from '@testing-library/react-native'
import { Text } from 'react-native'
import CrashGuard from '../../src/components/CrashGuard'

test('a screen that throws gives way to a page from which the app starts again', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {})
  let broken = true
  function Fragile() {
    if (broken) throw new Error('Broken on purpose')
    return <Text>Working</Text>
  }

  render(
    <CrashGuard>
      <Fragile />
    </CrashGuard>,
  )
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen()
  broken = false
  fireEvent.press(screen.getByRole('button', { name: 'Start again' }))
  expect(screen.getByText('Working')).toBeOnTheScreen()
})
