import { useEffect, type ReactNode } from 'react'
import { Platform } from 'react-native'
import { announce } from '../../lib/announce'
import Words, { type WordsProps } from './Words'

/** Words that a screen reader says as soon as they appear. */
export default function Warning({ message, ...rest }: WordsProps & { message: string }): ReactNode {
  useEffect(() => {
    // A browser reads an alert out by itself.
    if (Platform.OS !== 'web') announce(message)
  }, [message])

  return (
    <Words role="alert" {...rest}>
      {message}
    </Words>
  )
}
