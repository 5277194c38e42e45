import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../constants/theme';
import {formatTotal} from '../lib/money';
import {AppText} from './AppText';
import {Card} from './Card';
import {IconChip, type Emblem} from './IconChip';
import {Row} from './Row';

interface Props extends Emblem, PropsWithChildren {
  title: string;
  detail: string;
  amountCents?: number;
  badge: ReactNode;
  onPress?(): void;
}

export function ListRow({
  icon,
  tone,
  title,
  detail,
  amountCents,
  badge,
  onPress,
  children,
}: Props): ReactNode {
  return (
    <Card onPress={onPress} style={styles.card}>
      <Row>
        <IconChip icon={icon} tone={tone} />
        <View style={styles.lines}>
          <View style={styles.line}>
            <AppText variant="strong" style={styles.words}>
              {title}
            </AppText>
            {amountCents !== undefined && (
              <AppText variant="strong">{formatTotal(amountCents)}</AppText>
            )}
          </View>
          <View style={styles.line}>
            <AppText variant="small" color="muted" style={styles.words}>
              {detail}
            </AppText>
            {badge}
          </View>
        </View>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: space.gap, padding: space.gap},
  lines: {flex: 1, gap: 2},
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.tiny,
  },
  words: {flexShrink: 1},
});
