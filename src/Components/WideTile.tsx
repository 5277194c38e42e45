import type {ReactNode} from 'react';
import {Caption} from './Caption';
import {Card} from './Card';
import {Icon} from './Icon';
import {IconChip} from './IconChip';
import {Row} from './Row';
import type {TileProps} from './Tile';

/** A whole row on a home screen; the large one is the screen's main job. */
export function WideTile({
  icon,
  tone,
  title,
  detail,
  isLarge,
  onPress,
}: TileProps & {isLarge?: boolean}): ReactNode {
  return (
    <Card onPress={onPress}>
      <Row>
        <IconChip icon={icon} tone={tone} size={isLarge ? 56 : undefined} />
        <Caption title={title} detail={detail} isLarge={isLarge} />
        <Icon name="chevron-right" size={24} />
      </Row>
    </Card>
  );
}
