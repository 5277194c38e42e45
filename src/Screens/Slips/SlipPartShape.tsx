import type {ReactNode} from 'react';
import {Line, Path, Text, TSpan} from 'react-native-svg';
import {lightColors, monospace} from '../../constants/theme';
import {barcodePath} from '../../lib/barcode';
import {formatAmount} from '../../lib/money';
import {groupReference} from '../../lib/references';
import {
  LINE_HEIGHT,
  SLIP_MARGIN,
  SLIP_WIDTH,
  type SlipPart,
  type SlipSize,
} from './slipLayout';

const {text, muted, fieldEdge} = lightColors;
const middle = {x: SLIP_WIDTH / 2, textAnchor: 'middle'} as const;
const RIGHT = SLIP_WIDTH - SLIP_MARGIN;

export function SlipPartShape({
  part,
  size,
}: {
  part: SlipPart;
  size: SlipSize;
}): ReactNode {
  switch (part.kind) {
    case 'amount':
      return (
        <>
          <Text {...middle} y={28} fontSize={13} fill={muted}>
            {part.label}
          </Text>
          <Text {...middle} y={64} fontSize={32} fontWeight="700" fill={text}>
            {formatAmount(part.cents)}
            <TSpan fontSize={15} fill={muted}>
              {'\u00A0MXN'}
            </TSpan>
          </Text>
        </>
      );
    case 'barcode':
      return (
        <>
          <Path
            d={barcodePath(part.digits)}
            fill="black"
            transform={`translate(${size.barcodeX} 8) scale(${size.moduleWidth} 72)`}
          />
          {/* Large, because laser scanners often cannot read a screen. */}
          <Text
            {...middle}
            y={105}
            fontSize={20}
            fontWeight="700"
            fontFamily={monospace}
            fill={text}>
            {groupReference(part.digits)}
          </Text>
        </>
      );
    case 'rule':
      return (
        <Line
          x1={SLIP_MARGIN}
          x2={RIGHT}
          y1={8}
          y2={8}
          stroke={fieldEdge}
          strokeDasharray="3 3"
        />
      );
    case 'row':
      return (
        <>
          {part.label.map((line, index) => (
            <Text
              key={index}
              x={SLIP_MARGIN}
              y={(index + 1) * LINE_HEIGHT}
              fontSize={15}
              fill={muted}>
              {line}
            </Text>
          ))}
          {part.value.map((line, index) => (
            <Text
              key={index}
              x={RIGHT}
              y={(index + 1) * LINE_HEIGHT}
              textAnchor="end"
              fontSize={15}
              fontWeight="500"
              fill={text}>
              {line}
            </Text>
          ))}
        </>
      );
    case 'note':
      return (
        <Text {...middle} y={22} fontSize={13} fill={muted}>
          {part.text}
        </Text>
      );
  }
}
