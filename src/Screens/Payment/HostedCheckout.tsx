import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Notice} from '../../Components/Notice';
import {OfflineBanner} from '../../Components/OfflineBanner';
import {space} from '../../constants/theme';
import {useDevice} from '../../context/DeviceContext';
import type {Intent} from '../../hooks/checkoutStep';
import {useAppSelector} from '../../redux/hooks';
import {selectStorageFault} from '../../redux/storageSlice';

interface Props {
  url: string;
  returnUrlPrefix: string;
  onEnd(intent: Intent): void;
}

export function HostedCheckout({
  url,
  returnUrlPrefix,
  onEnd,
}: Props): ReactNode {
  const {t} = useTranslation();
  const {CheckoutBrowser} = useDevice();
  const storageFault = useAppSelector(state =>
    selectStorageFault(state, 'openPayments'),
  );

  return (
    <>
      <View style={styles.notices}>
        <OfflineBanner />
        {storageFault && (
          <Notice
            tone="warning"
            icon="content-save-alert-outline"
            message={t('payment.notStored')}
          />
        )}
      </View>
      <CheckoutBrowser
        key={url}
        url={url}
        returnUrlPrefix={returnUrlPrefix}
        onReturn={returnUrl =>
          onEnd(
            returnUrl.startsWith(`${returnUrlPrefix}cancel`)
              ? 'cancelling'
              : 'returned',
          )
        }
        onError={() => onEnd('undecided')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  notices: {
    gap: space.small,
    paddingHorizontal: space.margin,
    paddingBottom: space.small,
  },
});
