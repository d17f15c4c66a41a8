import { memo } from 'react';
import { shallowEqual } from 'react-redux';
import Svg, { Path, Text as SvgText } from 'react-native-svg';
import { colors, fontFamilyOf } from './theme.js';

const Shape = memo(
  function Shape({ shape }) {
    if (shape.d === undefined) {
      const { text, x, y, size, weight, color, align } = shape;
      return (
        <SvgText x={x} y={y} fontSize={size} fontFamily={fontFamilyOf(weight)} fill={colors[color]} textAnchor={align}>
          {text}
        </SvgText>
      );
    }
    const { d, fill, stroke, width, dash, opacity } = shape;
    return (
      <Path
        d={d}
        fill={colors[fill] ?? 'none'}
        fillOpacity={opacity}
        stroke={colors[stroke]}
        strokeOpacity={opacity}
        strokeWidth={width}
        strokeDasharray={dash}
        strokeLinejoin="round"
      />
    );
  },
  (before, after) => shallowEqual(before.shape, after.shape),
);

/** Renders the paths and texts in `shapes`, memoised by key. (`x`, `y`) is the origin of the view box. */
export const Drawing = memo(function Drawing({ shapes, x = 0, y = 0, width, height }) {
  return (
    <Svg width={width} height={height} viewBox={`${x} ${y} ${width} ${height}`}>
      {shapes.map((shape) => (
        <Shape key={shape.key} shape={shape} />
      ))}
    </Svg>
  );
});
