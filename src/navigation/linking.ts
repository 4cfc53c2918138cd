import { getStateFromPath, type LinkingOptions } from '@react-navigation/native'
import type { StackRoutes } from './routes'

const IN_A_QUIZ: string[] = ['Quiz', 'Results', 'ReviewSolver'] satisfies (keyof StackRoutes)[]

/** Gives each page an address, without which a browser's back button would leave the app. */
export const linking: LinkingOptions<StackRoutes> = {
  prefixes: [],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Home: '', Solver: 'solver', IQ: 'iq' } },
      Quiz: 'quiz/:difficulty',
      Results: 'results',
      ReviewSolver: 'results/solver',
      History: 'history',
      Settings: 'settings',
      About: 'about',
    },
  },
  // A quiz lives in memory, so a reload opens Home, as restarting the app does on a phone.
  getStateFromPath(path, options) {
    const state = getStateFromPath(path, options)
    const gone = state?.routes.some((route) => IN_A_QUIZ.includes(route.name))
    return gone ? getStateFromPath('/', options) : state
  },
}
