import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {HomeLayout} from '../../Components/HomeLayout';
import {OfflineBanner} from '../../Components/OfflineBanner';
import {SideBySide} from '../../Components/SideBySide';
import {Tile} from '../../Components/Tile';
import {WideTile} from '../../Components/WideTile';
import {useAsk} from '../../context/DialogContext';
import {useShift} from '../../context/ShiftContext';
import {usePaymentRecovery} from '../../hooks/usePaymentRecovery';
import {describeCharge} from '../../lib/payments';
import {useAppDispatch} from '../../redux/hooks';
import {signOut} from '../../redux/sessionThunks';
import type {StaffScreenProps} from '../../types/routes';
import {TodaysPaymentsTile} from './TodaysPaymentsTile';
import {UploadsTile} from './UploadsTile';

export function InternalHomeScreen({
  navigation,
}: StaffScreenProps<'InternalHome'>): ReactNode {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {user, centre} = useShift();
  const ask = useAsk();

  // This screen stays mounted under the others, so the clerk hears of a late result wherever they are.
  usePaymentRecovery(payment => {
    const result = payment.status === 'APPROVED' ? 'paid' : 'unpaid';
    ask({
      title: t(`counter.lateResult.${result}.title`),
      message: t(`counter.lateResult.${result}.message`, {
        charge: describeCharge(payment),
      }),
      yes: t('common.understood'),
    });
  });

  return (
    <HomeLayout
      tagline={t('staff.internalServices')}
      title={centre.name}
      subtitle={t('staff.signedInAs', {name: user.name})}
      action={{
        label: t('staff.signOut'),
        onPress: () => dispatch(signOut('signedOut')),
      }}>
      <OfflineBanner message={t('offline.photosWait')} />
      <WideTile
        isLarge
        icon="car"
        tone="info"
        title={t('counter.title')}
        detail={t('counter.detail')}
        onPress={() => navigation.navigate('CounterLookup')}
      />
      <TodaysPaymentsTile
        onPress={() => navigation.navigate('TodaysPayments')}
      />
      <SideBySide>
        <Tile
          icon="camera-outline"
          tone="success"
          title={t('serialPhoto.title')}
          detail={t('serialPhoto.detail')}
          onPress={() => navigation.navigate('SerialPhoto')}
        />
        <Tile
          icon="account-supervisor"
          tone="warning"
          title={t('turns.title')}
          detail={t('turns.detail')}
          onPress={() => navigation.navigate('Turns')}
        />
      </SideBySide>
      <UploadsTile onPress={() => navigation.navigate('Uploads')} />
    </HomeLayout>
  );
}
