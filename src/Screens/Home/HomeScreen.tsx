import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../Components/Button';
import {HomeLayout} from '../../Components/HomeLayout';
import {OfflineBanner} from '../../Components/OfflineBanner';
import {OpenPaymentNotice} from '../../Components/OpenPaymentNotice';
import {SideBySide} from '../../Components/SideBySide';
import {Tile} from '../../Components/Tile';
import {WideTile} from '../../Components/WideTile';
import {useUnfinishedPayments} from '../../hooks/useUnfinishedPayments';
import {describeCharge} from '../../lib/payments';
import {useAppSelector} from '../../redux/hooks';
import {selectSlips} from '../../redux/slipsSlice';
import type {CitizenScreenProps} from '../../types/routes';

export function HomeScreen({
  navigation,
}: CitizenScreenProps<'Home'>): ReactNode {
  const {t} = useTranslation();
  const slipCount = useAppSelector(selectSlips).length;
  const unfinishedPayments = useUnfinishedPayments();

  return (
    <HomeLayout
      tagline={t('home.tagline')}
      title={t('home.title')}
      subtitle={t('home.subtitle')}>
      <OfflineBanner message={t('offline.slipsStillWork')} />
      {unfinishedPayments.map(payment => (
        <OpenPaymentNotice
          key={payment.id}
          message={describeCharge(payment)}
          action={{
            label: t('payment.open.review'),
            onPress: () =>
              navigation.navigate('CardPayment', {
                charge: payment,
                paymentId: payment.id,
              }),
          }}
        />
      ))}
      <WideTile
        isLarge
        icon="car"
        tone="info"
        title={t('lookup.title')}
        detail={t('home.vehicleTax')}
        onPress={() => navigation.navigate('VehicleTaxLookup')}
      />
      <SideBySide>
        <Tile
          icon="file-search-outline"
          tone="success"
          title={t('references.lookupTitle')}
          detail={t('home.references')}
          onPress={() => navigation.navigate('ReferenceLookup')}
        />
        <Tile
          icon="receipt-text-outline"
          tone="warning"
          title={t('slips.title')}
          detail={
            slipCount === 0
              ? t('home.noSlips')
              : t('home.slips', {count: slipCount})
          }
          onPress={() => navigation.navigate('MySlips')}
        />
      </SideBySide>
      <View style={styles.foot}>
        <Button
          kind="link"
          icon="badge-account-outline"
          label={t('staff.access')}
          onPress={() => navigation.navigate('StaffSignIn')}
        />
      </View>
    </HomeLayout>
  );
}

const styles = StyleSheet.create({
  foot: {flexGrow: 1, justifyContent: 'flex-end', alignItems: 'center'},
});
