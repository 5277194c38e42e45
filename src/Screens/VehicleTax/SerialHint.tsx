import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../Components/AppText';
import {Card} from '../../Components/Card';
import {radius, space} from '../../constants/theme';
import {useColors} from '../../context/ThemeContext';

export function SerialHint(): ReactNode {
  const {t} = useTranslation();
  const colors = useColors();
  return (
    <Card>
      <AppText role="heading" variant="strong">
        {t('lookup.hint.title')}
      </AppText>
      <View
        aria-hidden
        style={[styles.example, {backgroundColor: colors.page}]}>
        <AppText variant="code" color="muted">
          3VW2K7AJ8FM0
        </AppText>
        <View style={[styles.ending, {backgroundColor: colors.warningTint}]}>
          <AppText variant="code">72904</AppText>
        </View>
      </View>
      <AppText color="muted">{t('lookup.hint.message')}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  example: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    padding: space.gap,
    borderRadius: radius.control,
  },
  ending: {paddingHorizontal: space.tiny, borderRadius: 6},
});
