import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {space} from '../constants/theme';
import {useColors} from '../context/ThemeContext';
import {AppText} from './AppText';

export function Loading({message}: {message?: string}): ReactNode {
  const {t} = useTranslation();
  return (
    <View style={styles.loading}>
      <ActivityIndicator aria-hidden size="large" color={useColors().primary} />
      <AppText color="muted" centred>
        {message ?? t('common.loading')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  loading: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: space.gap,
    padding: space.margin,
  },
});
