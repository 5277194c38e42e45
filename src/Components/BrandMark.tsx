import type {ReactNode} from 'react';
import Svg from 'react-native-svg';
import {MarkShape} from './MarkShape';

interface Props {
  size: number;
  isOnBrand?: boolean;
}

export function BrandMark({size, isOnBrand}: Props): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size}>
      <MarkShape size={size} isOnBrand={isOnBrand} />
    </Svg>
  );
}
