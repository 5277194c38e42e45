import type {VehicleDebt} from '@al-corriente/contract';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../Components/AppText';
import {Card} from '../../Components/Card';
import {DetailRow} from '../../Components/DetailRow';
import {Divider} from '../../Components/Divider';
import {space} from '../../constants/theme';
import {formatAmount, formatTotal} from '../../lib/money';

export function DebtLines({debt}: {debt: VehicleDebt}): ReactNode {
  const {t} = useTranslation();
  const years = [...new Set(debt.lines.map(line => line.year))];
  return (
    <Card>
      {years.map(year => (
        <View key={year} style={styles.year}>
          <AppText role="heading" variant="label" color="primary">
            {year}
          </AppText>
          {debt.lines
            .filter(line => line.year === year)
            .map(({concept, amountCents}) => (
              <DetailRow
                key={`${concept} ${amountCents}`}
                label={concept}
                value={formatAmount(amountCents)}
                valueColor={amountCents < 0 ? 'success' : 'text'}
              />
            ))}
        </View>
      ))}
      <Divider />
      <DetailRow
        isTotal
        label={t('debt.total')}
        value={formatTotal(debt.totalCents)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  year: {gap: space.tiny, paddingBottom: space.tiny},
});
