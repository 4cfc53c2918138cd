import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs'
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native'
import type { NativeStackScreenProps } from '@react-navigation/native-stack'
import type { Difficulty } from '../questions/question'

export type TabRoutes = { Home: undefined; Solver: undefined; IQ: undefined }

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes>
  Quiz: { difficulty: Difficulty }
  Results: undefined
  ReviewSolver: undefined
  History: undefined
  Settings: undefined
  About: undefined
}

export type StackProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>

export type TabProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  StackProps<'Tabs'>
>
