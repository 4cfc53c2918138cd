import type { ReactNode } from 'react'
import Words, { type WordsProps } from '../../components/ui/Words'
import { speak } from './speech'

/** Text that may hold sums: set in the face that has their signs, and read aloud in words. */
export default function Maths({ children, ...rest }: WordsProps & { children: string }): ReactNode {
  const spoken = speak(children)
  return (
    <Words
      voice="working"
      {...(spoken !== children && { role: 'math', 'aria-label': spoken })}
      {...rest}
    >
      {children}
    </Words>
  )
}
