import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ListScreen} from '../../Components/ListScreen';
import {Notice} from '../../Components/Notice';
import {Outcome} from '../../Components/Outcome';
import {useToday} from '../../hooks/useToday';
import {useAppSelector} from '../../redux/hooks';
import {selectSlips} from '../../redux/slipsSlice';
import {selectStorageFault} from '../../redux/storageSlice';
import type {CitizenScreenProps} from '../../types/routes';
import type {Slip} from '../../types/slips';
import {SlipListRow} from './SlipListRow';

export function MySlipsScreen({
  navigation,
}: CitizenScreenProps<'MySlips'>): ReactNode {
  const {t} = useTranslation();
  const today = useToday();
  const slips = useAppSelector(selectSlips);
  const fault = useAppSelector(state => selectStorageFault(state, 'slips'));

  function open(slip: Slip): void {
    if (slip.kind === 'RECEIPT') {
      navigation.navigate('Receipt', {receipt: slip, fromMySlips: true});
    } else {
      navigation.navigate('BankSlip', {slip, fromMySlips: true});
    }
  }

  return (
    <ListScreen
      title={t('slips.title')}
      sections={[{data: slips}]}
      renderRow={slip => (
        <SlipListRow slip={slip} today={today} onPress={() => open(slip)} />
      )}
      empty={
        fault !== 'unreadable' && (
          <Outcome
            tone="info"
            icon="receipt-text-outline"
            title={t('slips.empty.title')}
            message={t('slips.empty.message')}
          />
        )
      }>
      {fault && (
        <Notice
          tone="danger"
          icon="content-save-alert-outline"
          title={t(`slips.faults.${fault}.title`)}
          message={t(`slips.faults.${fault}.message`)}
        />
      )}
    </ListScreen>
  );
}
