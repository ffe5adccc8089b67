export const CHART_HEIGHT = 96
export const BAR_RADIUS = 10

const GAP = 10
const LOWEST = 4
const FAINT = 0.3

export interface BarsProps {
  bars: { x: number; y: number; width: number; height: number; opacity: number }[]
  color: string
}

/** A week with nothing earned, or less after an undo, keeps a sliver to show that it is there. */
export function layOutBars(
  values: number[],
  picked: number,
  chartWidth: number,
): BarsProps['bars'] {
  const slot = chartWidth / values.length
  const highest = Math.max(1, ...values)
  return values.map((value, index) => {
    const height = LOWEST + (Math.max(0, value) / highest) * (CHART_HEIGHT - LOWEST)
    return {
      x: index * slot + GAP / 2,
      y: CHART_HEIGHT - height,
      width: slot - GAP,
      height,
      opacity: index === picked ? 1 : FAINT,
    }
  })
}
