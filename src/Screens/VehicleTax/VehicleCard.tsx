import type {VehicleDebt} from '@al-corriente/contract';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../Components/AppText';
import {Caption} from '../../Components/Caption';
import {Card} from '../../Components/Card';
import {space} from '../../constants/theme';
import {useColors} from '../../context/ThemeContext';

export function VehicleCard({debt}: {debt: VehicleDebt}): ReactNode {
  const {t} = useTranslation();
  return (
    <Card style={styles.card}>
      <View style={[styles.plate, {borderColor: useColors().text}]}>
        <AppText variant="code">{debt.plate}</AppText>
      </View>
      <Caption
        title={debt.description}
        detail={t('debt.serialEnding', {ending: debt.serialLast5})}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  // A long description drops below the plate.
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.gap,
  },
  plate: {
    paddingVertical: 6,
    paddingHorizontal: 10,
    borderWidth: 2,
    borderRadius: space.small,
  },
});
