import type {ReactNode} from 'react';
import {G, Path, Rect} from 'react-native-svg';
import {lightColors} from '../constants/theme';

interface Props {
  size: number;
  x?: number;
  y?: number;
  /** Swaps the colours, to stand on navy. */
  isOnBrand?: boolean;
}

/** The receipt with a tick, for use inside an SVG. */
export function MarkShape({size, x = 0, y = 0, isOnBrand}: Props): ReactNode {
  const {brand, onBrand} = lightColors;
  const [tile, receipt] = isOnBrand ? [onBrand, brand] : [brand, onBrand];
  return (
    <G transform={`translate(${x} ${y}) scale(${size / 48})`}>
      <Rect width={48} height={48} rx={13} fill={tile} />
      <Path
        d="M15 11h18a3 3 0 0 1 3 3v24l-4-3-4 3-4-3-4 3-4-3-4 3V14a3 3 0 0 1 3-3z"
        fill={receipt}
      />
      <Path
        d="m18 23 4.5 4.5L30 19"
        fill="none"
        stroke={tile}
        strokeWidth={3.2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </G>
  );
}
