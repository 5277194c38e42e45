import {useIsFocused} from '@react-navigation/native';
import type {PropsWithChildren, ReactNode} from 'react';
import {ScrollView, StatusBar, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {displayName} from '../../app.json';
import {space} from '../constants/theme';
import {useColors} from '../context/ThemeContext';
import type {Action} from '../types/actions';
import {AppText} from './AppText';
import {BrandMark} from './BrandMark';
import {screenStyles} from './Screen';
import {Touchable} from './Touchable';

interface Props extends PropsWithChildren {
  tagline: string;
  title: string;
  subtitle: string;
  action?: Action;
}

const OVERLAP = 44;

/** A navy head that the first card overlaps. */
export function HomeLayout({
  tagline,
  title,
  subtitle,
  action,
  children,
}: Props): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();

  return (
    <View
      style={[
        styles.fill,
        {backgroundColor: colors.brand, paddingTop: insets.top},
      ]}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <ScrollView
        bounces={false}
        style={{backgroundColor: colors.page}}
        contentContainerStyle={[styles.page, {paddingBottom: insets.bottom}]}>
        <View style={[styles.head, {backgroundColor: colors.brand}]}>
          <View style={styles.brand}>
            <BrandMark size={40} isOnBrand />
            <View style={styles.fill}>
              <AppText variant="title" color="onBrand">
                {displayName}
              </AppText>
              <AppText variant="small" color="onBrandMuted">
                {tagline}
              </AppText>
            </View>
            {action && (
              <Touchable onPress={action.onPress} style={styles.action}>
                <AppText variant="strong" color="onBrand">
                  {action.label}
                </AppText>
              </Touchable>
            )}
          </View>
          <AppText role="heading" variant="headline" color="onBrand">
            {title}
          </AppText>
          <AppText color="onBrandMuted">{subtitle}</AppText>
        </View>
        <View style={screenStyles.body}>{children}</View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  page: {flexGrow: 1},
  head: {
    gap: space.tiny,
    padding: 20,
    paddingBottom: OVERLAP + space.gap,
    marginBottom: -OVERLAP,
    borderBottomLeftRadius: 24,
    borderBottomRightRadius: 24,
  },
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    marginBottom: 20,
  },
  action: {justifyContent: 'center', maxWidth: '40%'},
});
