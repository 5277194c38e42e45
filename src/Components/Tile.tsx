import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {space} from '../constants/theme';
import {Caption} from './Caption';
import {Card} from './Card';
import {IconChip, type Emblem} from './IconChip';

export interface TileProps extends Emblem {
  title: string;
  detail: string;
  onPress(): void;
}

/** Half a row on a home screen. */
export function Tile({
  icon,
  tone,
  title,
  detail,
  onPress,
}: TileProps): ReactNode {
  return (
    <Card onPress={onPress} style={styles.tile}>
      <IconChip icon={icon} tone={tone} />
      <Caption title={title} detail={detail} />
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {flexGrow: 1, gap: space.gap},
});
