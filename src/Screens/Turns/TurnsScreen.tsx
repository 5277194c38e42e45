import type {TurnState} from '@al-corriente/contract/turnRules';
import {useIsFocused} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../Components/Button';
import {FailureNotice} from '../../Components/FailureNotice';
import {ListScreen} from '../../Components/ListScreen';
import {Loading} from '../../Components/Loading';
import {OfflineBanner} from '../../Components/OfflineBanner';
import {Outcome} from '../../Components/Outcome';
import {useShift} from '../../context/ShiftContext';
import {useIsOnline} from '../../hooks/usePhoneState';
import {toFailure} from '../../service/failures';
import {useTurnsQuery} from '../../service/staffApi';
import type {StaffScreenProps} from '../../types/routes';
import {TurnRow} from './TurnRow';

const REFRESH_MS = 5000;
const IN_QUEUE: TurnState[] = ['WAITING', 'CALLED'];

export function TurnsScreen({
  navigation,
}: StaffScreenProps<'Turns'>): ReactNode {
  const {t} = useTranslation();
  const {centre} = useShift();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const {
    data: turns,
    error,
    refetch,
  } = useTurnsQuery(undefined, {
    pollingInterval: isFocused && isOnline ? REFRESH_MS : 0,
    skipPollingIfUnfocused: true,
  });

  return (
    <ListScreen
      title={t('turns.title')}
      subtitle={centre.name}
      sections={[
        {
          title: t('turns.inQueue'),
          data: turns?.filter(turn => IN_QUEUE.includes(turn.state)) ?? [],
        },
        {
          title: t('turns.finished'),
          data:
            turns?.filter(turn => !IN_QUEUE.includes(turn.state)).reverse() ??
            [],
        },
      ]}
      // A row that moves up is mounted afresh, so the second tap of a double tap misses its buttons.
      renderRow={(turn, position) => <TurnRow key={position} turn={turn} />}
      empty={
        turns ? (
          <Outcome
            tone="info"
            icon="account-supervisor"
            title={t('turns.empty.title')}
            message={t('turns.empty.message')}
          />
        ) : (
          !error && <Loading />
        )
      }
      footer={
        <Button
          icon="plus"
          label={t('turns.new')}
          disabled={!isOnline}
          onPress={() => navigation.navigate('NewTurn')}
        />
      }>
      <OfflineBanner message={t('offline.listIsOld')} />
      <FailureNotice failure={error && toFailure(error)} onRetry={refetch} />
    </ListScreen>
  );
}
