import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {radius, space} from '../constants/theme';
import {useColors} from '../context/ThemeContext';
import {useAnnouncement} from '../hooks/useAnnouncement';
import type {Action} from '../types/actions';
import {AppText} from './AppText';
import {Button} from './Button';
import {Icon} from './Icon';
import type {Emblem} from './IconChip';

interface Props extends Emblem {
  title?: string;
  message: string;
  action?: Action;
}

export function Notice({icon, tone, title, message, action}: Props): ReactNode {
  const colors = useColors();
  const isNews = tone !== 'info';
  useAnnouncement(isNews && title, isNews && message);

  return (
    <View style={[styles.notice, {backgroundColor: colors[`${tone}Tint`]}]}>
      <View accessible role={isNews ? 'alert' : undefined} style={styles.row}>
        <Icon name={icon} color={tone} />
        <View style={styles.words}>
          {title !== undefined && (
            <AppText variant="strong" color={tone}>
              {title}
            </AppText>
          )}
          <AppText color={tone}>{message}</AppText>
        </View>
      </View>
      {action && <Button kind="secondary" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {gap: space.gap, padding: space.gap, borderRadius: radius.control},
  row: {flexDirection: 'row', gap: space.small},
  words: {flex: 1},
});
