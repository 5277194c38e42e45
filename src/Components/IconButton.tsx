import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import type {ColorName} from '../constants/theme';
import {useOneAtATime} from '../hooks/useOneAtATime';
import type {Action} from '../types/actions';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

export function IconButton({
  label,
  icon,
  onPress,
  color,
}: Required<Action> & {color?: ColorName}): ReactNode {
  const [press] = useOneAtATime(onPress);
  return (
    <Touchable aria-label={label} onPress={press} style={styles.button}>
      <Icon name={icon} color={color} size={24} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {alignItems: 'center', justifyContent: 'center'},
});
