import type { ReactNode } from 'react'
import Svg, { Circle, G, Line, Polyline, Text } from 'react-native-svg'
import { useColumnWidth } from '../../components/ui/useColumn'
import { MAX_IQ, MIN_IQ } from '../../progress/estimate'
import { colors } from '../../theme/colors'
import { shapes, size, space, stroke } from '../../theme/metrics'
import { useFontSize, voices } from '../../theme/typography'
import { textWidth } from '../series/textWidth'

const GRID = [70, 85, 100, 115, 130, 145]
const MOST_DOTS = 20

/** Always on the whole scale, so that a small wobble looks small. */
export default function TrendChart({ values }: { values: number[] }): ReactNode {
  const width = useColumnWidth() - 2 * (shapes.card.borderWidth + space.lg)
  const fontSize = useFontSize('mark')
  const axis = textWidth(`${MAX_IQ}`, fontSize)
  const [left, right] = [axis + space.lg, width - space.md]
  const [top, bottom] = [space.md, size.chart - space.md]

  const heightOf = (iq: number): number =>
    bottom - ((iq - MIN_IQ) / (MAX_IQ - MIN_IQ)) * (bottom - top)
  const points = values.map((iq, index) => ({
    cx: left + (values.length === 1 ? 0.5 : index / (values.length - 1)) * (right - left),
    cy: heightOf(iq),
  }))

  return (
    <Svg width={width} height={size.chart}>
      {GRID.map((iq) => (
        <G key={iq}>
          <Line
            x1={axis + space.sm}
            x2={width}
            y1={heightOf(iq)}
            y2={heightOf(iq)}
            stroke={colors.sand}
            strokeWidth={stroke.thin}
          />
          <Text
            x={axis}
            y={heightOf(iq) + fontSize / 3}
            textAnchor="end"
            fill={colors.slate}
            fontFamily={voices.mark.style.fontFamily}
            fontSize={fontSize}
          >
            {iq}
          </Text>
        </G>
      ))}
      <Polyline
        points={points.map(({ cx, cy }) => `${cx},${cy}`).join(' ')}
        fill="none"
        stroke={colors.teal}
        strokeWidth={stroke.thick}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {points.length <= MOST_DOTS &&
        points
          .slice(0, -1)
          .map((point) => <Circle key={point.cx} {...point} r={space.xs} fill={colors.teal} />)}
      <Circle
        {...points[points.length - 1]}
        r={space.sm}
        fill={colors.gold}
        stroke={colors.ink}
        strokeWidth={stroke.thin}
      />
    </Svg>
  )
}
