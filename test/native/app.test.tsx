import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { notificationAsync } from 'expo-haptics'
import { AccessibilityInfo, BackHandler, Platform } from 'react-native'
import App from '../../App'
import { useQuiz } from '../../src/quiz/quiz'

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
}))
jest.useFakeTimers()

const backListeners = jest.spyOn(BackHandler, 'addEventListener')
const aMoment = () => act(() => jest.advanceTimersByTimeAsync(600))
const heading = (name: string | RegExp) => screen.getByRole('heading', { name })

async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }))
  await aMoment()
}

async function lastSession() {
  return JSON.parse((await AsyncStorage.getItem('numhop.sessions'))!).records.at(-1)
}

async function startQuiz() {
  await press(/^Easy/)
  await aMoment()
}

async function answerRightly() {
  const { rounds, index } = useQuiz.getState()
  const { answer, options, answerType } = rounds[index].question
  if (answerType === 'numeric')
    fireEvent.changeText(screen.getByLabelText('Your answer'), `${answer}`)
  else fireEvent.press(screen.getAllByRole('radio')[options.indexOf(answer)])
  await press('Check')
}

/** Android's back button, or the swipe that iOS reports after holding it back. */
async function goBackByPlatform() {
  await act(async () => {
    if (Platform.OS === 'android') {
      backListeners.mock.calls.toReversed().some(([, listener]) => listener())
    } else {
      const [guarded] = screen.UNSAFE_getAllByProps({ preventNativeDismiss: true })
      guarded.props.onNativeDismissCancelled({ nativeEvent: { dismissCount: 1 } })
    }
  })
  await aMoment()
}

beforeEach(async () => {
  jest.clearAllMocks()
  render(<App questionSource={async () => []} />)
  await aMoment()
  await aMoment()
})

test('every page opens from Home', async () => {
  expect(heading('Spot the pattern')).toBeOnTheScreen()
  await press('IQ', 'tab')
  expect(heading('IQ estimate')).toBeOnTheScreen()
  await press('Home', 'tab')
  await press('Settings')
  expect(screen.getByRole('switch')).toBeChecked()
  await press(/^About/)
  expect(heading('About Numhop')).toBeOnTheScreen()
})

test('a series is solved, drawn and listed in History', async () => {
  await press('Solver', 'tab')
  fireEvent.changeText(screen.getByLabelText('Series'), '2, 6, 12, 20, 30')
  await press('Solve')
  expect(heading('Quadratic')).toBeOnTheScreen()
  expect(screen.getByRole('img', { name: /Next: 42, 56, 72/ })).toBeOnTheScreen()
  await press('History')
  await press('Delete 2, 6, 12, 20, 30')
  expect(heading('No sequences solved yet')).toBeOnTheScreen()
})

test('a verdict is felt and announced', async () => {
  await startQuiz()
  await answerRightly()
  expect(notificationAsync).toHaveBeenCalledTimes(1)
  expect(notificationAsync).toHaveBeenCalledWith('success')
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith(
    expect.stringMatching(/^Correct\. Yes, it’s/),
    { queue: true },
  )
})

test('the platform’s own way back asks before abandoning a quiz', async () => {
  await startQuiz()
  await goBackByPlatform()
  await press('Stay')
  expect(heading('Easy, question 1 of 10')).toBeOnTheScreen()
  expect(await lastSession()).toMatchObject({ state: 'active' })

  await goBackByPlatform()
  await press('Leave')
  await aMoment()
  expect(heading('Spot the pattern')).toBeOnTheScreen()
  expect(await lastSession()).toMatchObject({ state: 'abandoned' })
})

test('a whole quiz leads to Results and the IQ chart', async () => {
  await startQuiz()
  for (let round = 0; round < 10; round++) {
    await answerRightly()
    await press('Next')
  }
  expect(heading('10 out of 10')).toBeOnTheScreen()
  await press('IQ')
  expect(screen.getByRole('img', { name: /1 quiz: 145/ })).toBeOnTheScreen()
})
