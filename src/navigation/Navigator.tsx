import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import { DefaultTheme, NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import type { ReactNode } from 'react'
import { useReducedMotion } from 'react-native-reanimated'
import type { QuestionSource } from '../questions/question'
import AboutScreen from '../screens/AboutScreen'
import HistoryScreen from '../screens/HistoryScreen'
import HomeScreen from '../screens/HomeScreen'
import IqScreen from '../screens/IqScreen'
import QuizScreen from '../screens/QuizScreen'
import ResultsScreen from '../screens/ResultsScreen'
import ReviewSolverScreen from '../screens/ReviewSolverScreen'
import SettingsScreen from '../screens/SettingsScreen'
import SolverScreen from '../screens/SolverScreen'
import { colors } from '../theme/colors'
import { linking } from './linking'
import type { StackRoutes, TabRoutes } from './routes'
import TabBar from './TabBar'

const Stack = createNativeStackNavigator<StackRoutes>()
const Tab = createBottomTabNavigator<TabRoutes>()

const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.paper } }

function Tabs(): ReactNode {
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Solver" component={SolverScreen} />
      <Tab.Screen name="IQ" component={IqScreen} />
    </Tab.Navigator>
  )
}

export default function Navigator({
  questionSource,
}: {
  questionSource: QuestionSource
}): ReactNode {
  const animation = useReducedMotion() ? 'none' : 'default'
  return (
    <NavigationContainer theme={theme} linking={linking} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Quiz">
          {(props) => <QuizScreen {...props} source={questionSource} />}
        </Stack.Screen>
        <Stack.Screen name="Results" component={ResultsScreen} />
        <Stack.Screen name="ReviewSolver" component={ReviewSolverScreen} />
        <Stack.Screen name="History" component={HistoryScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  )
}
