import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Amount} from '../../Components/Amount';
import {AppText} from '../../Components/AppText';
import {Badge} from '../../Components/Badge';
import {Card} from '../../Components/Card';
import {Icon} from '../../Components/Icon';
import {Row} from '../../Components/Row';
import {WideTile} from '../../Components/WideTile';
import {space} from '../../constants/theme';
import {useCentreDay} from '../../hooks/useCentreDay';

export function TodaysPaymentsTile({onPress}: {onPress(): void}): ReactNode {
  const {t} = useTranslation();
  const {payments, totals} = useCentreDay();
  if (!payments || !totals) {
    return (
      <WideTile
        icon="cash-register"
        tone="info"
        title={t('today.title')}
        detail={t('today.detail')}
        onPress={onPress}
      />
    );
  }
  const pendingCount = totals.missingVouchers.length;
  const openCount = payments.filter(
    payment => payment.status === 'CREATED',
  ).length;

  return (
    <Card onPress={onPress}>
      <Row>
        <View style={styles.figures}>
          <AppText variant="small" color="muted">
            {t('today.cardPayments')} · {totals.centre.count}
          </AppText>
          <Amount variant="headline" cents={totals.centre.amountCents} />
          {pendingCount > 0 && (
            <Badge
              tone="warning"
              icon="signature-freehand"
              label={t('today.vouchersPending', {count: pendingCount})}
            />
          )}
          {openCount > 0 && (
            <Badge
              tone="warning"
              icon="timer-sand"
              label={t('today.paymentsOpen', {count: openCount})}
            />
          )}
        </View>
        <Icon name="chevron-right" size={24} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: {flex: 1, alignItems: 'flex-start', gap: space.tiny},
});
