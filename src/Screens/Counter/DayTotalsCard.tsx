import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../Components/AppText';
import {Card} from '../../Components/Card';
import {SideBySide} from '../../Components/SideBySide';
import type {DayTotals} from '../../lib/dayTotals';
import {formatTotal} from '../../lib/money';

export function DayTotalsCard({totals}: {totals: DayTotals}): ReactNode {
  const {t} = useTranslation();
  return (
    <Card>
      <SideBySide>
        {(['clerk', 'centre'] as const).map(owner => (
          <View key={owner} accessible>
            <AppText variant="small" color="muted">
              {t(`today.totals.${owner}`)} · {totals[owner].count}
            </AppText>
            <AppText variant="action">
              {formatTotal(totals[owner].amountCents)}
            </AppText>
          </View>
        ))}
      </SideBySide>
    </Card>
  );
}
