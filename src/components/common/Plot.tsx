import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Text as SvgText } from 'react-native-svg';

import { colors, fonts } from '../../constants/theme';
import { useWidth } from '../../hooks/useWidth';

interface Props {
  height: number;
  /** What the drawing shows, for screen readers. */
  label: string;
  testID?: string;
  children(width: number): ReactNode;
}

/** A drawing as wide as its place. */
export function Plot({ height, label, testID, children }: Props) {
  const [width, onLayout] = useWidth();
  return (
    <View accessible role="img" aria-label={label} testID={testID} onLayout={onLayout} style={{ height }}>
      {width > 0 && (
        <Svg width={width} height={height}>
          {children(width)}
        </Svg>
      )}
    </View>
  );
}

export function PlotLabel(props: ComponentProps<typeof SvgText>) {
  return <SvgText fontFamily={fonts.regular} fontSize={12} fill={colors.muted} {...props} />;
}

/** Maps one interval onto another. */
export const scale =
  ([from, to]: [number, number], [start, end]: [number, number]) =>
  (value: number) =>
    start + ((value - from) / (to - from || 1)) * (end - start);

/** A line through the points, lifted at each null. A point on its own still shows, given round caps. */
export function pathThrough(points: readonly ([number, number] | null)[]): string {
  return points
    .map((point, index) => {
      if (!point) return '';
      const at = `${point[0].toFixed(1)} ${point[1].toFixed(1)}`;
      return points[index - 1] ? `L${at}` : `M${at}h0.01`;
    })
    .join('');
}

export const LINE = { fill: 'none', strokeWidth: 2, strokeLinecap: 'round', strokeLinejoin: 'round' } as const;
