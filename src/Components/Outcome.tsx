import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {radius, space} from '../constants/theme';
import {useColors} from '../context/ThemeContext';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {AppText} from './AppText';
import {Centred} from './Centred';
import {Icon} from './Icon';
import type {Emblem} from './IconChip';

interface Props extends Emblem, PropsWithChildren {
  title: string;
  message: string;
}

/** A result or an empty list: an icon in a halo, what happened, then what follows from it. */
export function Outcome({
  icon,
  tone,
  title,
  message,
  children,
}: Props): ReactNode {
  const colors = useColors();
  useAnnouncement(title, message);

  return (
    <View style={styles.outcome}>
      <Centred>
        <View style={[styles.halo, {backgroundColor: colors[`${tone}Tint`]}]}>
          <View style={[styles.disc, {backgroundColor: colors[tone]}]}>
            <Icon name={icon} color="card" size={30} />
          </View>
        </View>
        <AppText role="heading" variant="headline" centred>
          {title}
        </AppText>
        <AppText color="muted" centred>
          {message}
        </AppText>
      </Centred>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  outcome: {flexGrow: 1, justifyContent: 'center', gap: space.gap},
  halo: {marginBottom: space.small, padding: 20, borderRadius: radius.pill},
  disc: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
