import { Bar, CartesianChart } from 'victory-native';
import { usePalette } from '../../theme';

const barWidth = 22;
const roundedCorners = { topLeft: 6, topRight: 6 };

/** Centres each bar in an equal share of the width, so that a row of labels lines up below. */
export function BarChart({ values }: { values: number[] }) {
  const palette = usePalette();
  return (
    <CartesianChart
      data={values.map((value, index) => ({ index, value }))}
      xKey="index"
      yKeys={['value']}
      domain={{ x: [-0.5, values.length - 0.5], y: [0, Math.max(1, ...values)] }}
      xAxis={{ lineWidth: 0, labelOffset: 0 }}
      yAxis={[{ lineColor: palette.line, labelOffset: 0, tickCount: 3 }]}
    >
      {({ points, chartBounds }) => (
        <Bar
          points={points.value}
          chartBounds={chartBounds}
          barWidth={barWidth}
          color={palette.accent}
          roundedCorners={roundedCorners}
        />
      )}
    </CartesianChart>
  );
}
