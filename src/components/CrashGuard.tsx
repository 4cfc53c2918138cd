import { Component, type ReactNode } from 'react'
import Button from './ui/Button'
import Scroller from './ui/Scroller'
import Statement from './ui/Statement'

type State = { crashed: boolean }

/** An error boundary. Starting again mounts its children afresh. */
export default class CrashGuard extends Component<{ children: ReactNode }, State> {
  state: State = { crashed: false }

  static getDerivedStateFromError(): State {
    return { crashed: true }
  }

  render(): ReactNode {
    if (!this.state.crashed) return this.props.children
    return (
      <Scroller>
        <Statement
          icon="construct"
          title="Something went wrong"
          sentence="Everything you have saved is still here."
        >
          <Button label="Start again" onPress={() => this.setState({ crashed: false })} />
        </Statement>
      </Scroller>
    )
  }
}
