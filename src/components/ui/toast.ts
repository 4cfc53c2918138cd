import { create } from 'zustand'
import { announce } from '../../lib/announce'
import type { IconName } from './Icon'

type Toast = {
  icon: IconName
  text: string
  /** What a screen reader says, where that is more than the text. */
  spoken?: string
}

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }))

export function showToast(toast: Toast): void {
  useToast.setState({ toast })
  announce(toast.spoken ?? toast.text)
}

export function hideToast(): void {
  useToast.setState({ toast: null })
}
