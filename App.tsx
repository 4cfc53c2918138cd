import { useFonts } from 'expo-font'
import * as SplashScreen from 'expo-splash-screen'
import { StatusBar } from 'expo-status-bar'
import { useEffect, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context'
import CrashGuard from './src/components/CrashGuard'
import ToastLayer from './src/components/ui/ToastLayer'
import Navigator from './src/navigation/Navigator'
import type { QuestionSource } from './src/questions/question'
import { useStartUp } from './src/startUp'
import { colors } from './src/theme/colors'
import { fonts } from './src/theme/fonts'

void SplashScreen.preventAutoHideAsync()

export default function App({ questionSource }: { questionSource: QuestionSource }): ReactNode {
  const [fontsLoaded, fontError] = useFonts(fonts)
  const dataOpen = useStartUp()
  // Without its fonts the app is plainer, which beats a splash that never lifts.
  const ready = dataOpen && (fontsLoaded || fontError !== null)

  useEffect(() => {
    if (ready) SplashScreen.hide()
  }, [ready])

  if (!ready) return null
  return (
    <GestureHandlerRootView style={styles.app}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <StatusBar style="dark" />
          <CrashGuard>
            <Navigator questionSource={questionSource} />
            <ToastLayer />
          </CrashGuard>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}

const styles = StyleSheet.create({
  app: { backgroundColor: colors.paper, flex: 1 },
})
