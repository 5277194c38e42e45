import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {space} from '../constants/theme';
import type {Action} from '../types/actions';
import {AppText} from './AppText';
import {IconButton} from './IconButton';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** A cross in place of the back arrow, for the end of a flow. */
  closes?: boolean;
  headerAction?: Required<Action>;
}

export function ScreenHeader({
  title,
  subtitle,
  closes,
  headerAction,
}: ScreenHeaderProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();

  function goBack(): void {
    // A second tap, on the screen as it slides away, must not go back again.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <View style={styles.header}>
      <IconButton
        icon={closes ? 'close' : 'arrow-left'}
        label={t(closes ? 'common.close' : 'common.back')}
        onPress={goBack}
      />
      <View style={styles.titles}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="small" color="muted">
            {subtitle}
          </AppText>
        )}
      </View>
      {headerAction && <IconButton {...headerAction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.tiny,
    padding: space.tiny,
    paddingTop: space.small,
  },
  titles: {flex: 1},
});
