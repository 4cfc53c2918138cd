import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium'
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold'
import { JetBrainsMono_600SemiBold } from '@expo-google-fonts/jetbrains-mono/600SemiBold'
import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold'
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold'
import { Nunito_900Black } from '@expo-google-fonts/nunito/900Black'

/** Loaded behind the splash, so that neither words nor icons pop in. */
export const fonts = {
  Inter_500Medium,
  Inter_700Bold,
  JetBrainsMono_600SemiBold,
  Nunito_600SemiBold,
  Nunito_800ExtraBold,
  Nunito_900Black,
  Ionicons: require('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf'),
}

export type FontName = keyof typeof fonts
