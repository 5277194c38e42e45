import {FINANCE_AUTHORITY} from '@al-corriente/contract/vehicleTax';
import type {ReactNode, Ref} from 'react';
import {PixelRatio, StyleSheet, useWindowDimensions, View} from 'react-native';
import Svg, {G, Rect, Text} from 'react-native-svg';
import {MarkShape} from '../../Components/MarkShape';
import {lightColors, radius, space} from '../../constants/theme';
import {useColors} from '../../context/ThemeContext';
import {formatTotal} from '../../lib/money';
import {groupReference} from '../../lib/references';
import {
  HEAD_HEIGHT,
  sizeSlip,
  SLIP_MARGIN,
  SLIP_WIDTH,
  stackParts,
  type SlipPart,
} from './slipLayout';
import {SlipPartShape} from './SlipPartShape';

interface Props {
  /** The view to capture as the image. */
  ref: Ref<View>;
  title: string;
  parts: SlipPart[];
}

const BORDER = 1;

function inWords(part: SlipPart): string[] {
  switch (part.kind) {
    case 'amount':
      return [`${part.label}: ${formatTotal(part.cents)}`];
    case 'barcode':
      return [groupReference(part.digits)];
    case 'row':
      return [`${part.label.join(' ')}: ${part.value.join(' ')}`];
    case 'note':
      return [part.text];
    case 'rule':
      return [];
  }
}

/** A slip or a receipt, dark on white in both themes. What is on screen is what gets saved. */
export function SlipDrawing({ref, title, parts}: Props): ReactNode {
  const colors = useColors();
  const availableWidth = useWindowDimensions().width - 2 * space.margin;
  const size = sizeSlip(availableWidth, PixelRatio.get());
  const {placed, height: heightInUnits} = stackParts(parts);
  const height = Math.floor((size.width * heightInUnits) / SLIP_WIDTH);
  const scale = Math.min(1, availableWidth / size.width);

  return (
    <View
      accessible
      role="img"
      aria-label={[title, ...parts.flatMap(inWords)].join('. ')}
      style={[
        styles.frame,
        {
          width: size.width * scale + 2 * BORDER,
          height: height * scale + 2 * BORDER,
          borderColor: colors.line,
        },
      ]}>
      <View style={[styles.fitted, {width: size.width, transform: [{scale}]}]}>
        {/* Android would otherwise flatten this view away, leaving nothing to capture. */}
        <View ref={ref} collapsable={false} style={styles.paper}>
          <Svg
            width={size.width}
            height={height}
            viewBox={`0 0 ${SLIP_WIDTH} ${heightInUnits}`}
            preserveAspectRatio="xMinYMin slice">
            <Rect
              width={SLIP_WIDTH}
              height={HEAD_HEIGHT}
              fill={lightColors.brand}
            />
            <MarkShape x={SLIP_MARGIN} y={14} size={32} isOnBrand />
            <Text
              x={60}
              y={27}
              fontSize={15}
              fontWeight="700"
              fill={lightColors.onBrand}>
              {title}
            </Text>
            <Text x={60} y={45} fontSize={13} fill={lightColors.onBrandMuted}>
              {FINANCE_AUTHORITY}
            </Text>
            {placed.map(({part, y}) => (
              <G key={y} transform={`translate(0 ${y})`}>
                <SlipPartShape part={part} size={size} />
              </G>
            ))}
          </Svg>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'center',
    borderWidth: BORDER,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  fitted: {transformOrigin: 'top left'},
  paper: {backgroundColor: lightColors.card},
});
