import { useWindowDimensions } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { page } from '../../theme/metrics'
import { useTextScale } from '../../theme/typography'

/** The width between a page's gutters. Worked out, not measured, so the first frame is right. */
export function useColumnWidth(): number {
  const { left, right } = useSafeAreaInsets()
  return Math.min(useWindowDimensions().width - left - right, page.maxWidth) - 2 * page.gutter
}

/** Whether there is width to spare for large titles and decoration. */
export function useRoomy(): boolean {
  return useColumnWidth() / useTextScale() >= page.roomyFrom
}

/** Whether text is so large for the page that things should stack, not sit side by side. */
export function useCramped(): boolean {
  return useColumnWidth() / useTextScale() < page.crampedBelow
}
