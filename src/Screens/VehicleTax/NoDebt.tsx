import type {VehicleDebt} from '@al-corriente/contract';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../Components/AppText';
import {Button} from '../../Components/Button';
import {Card} from '../../Components/Card';
import {DetailRow} from '../../Components/DetailRow';
import {Outcome} from '../../Components/Outcome';
import {ProofOfPayment} from '../../Components/ProofOfPayment';
import {Screen} from '../../Components/Screen';
import type {ScreenHeaderProps} from '../../Components/ScreenHeader';
import {formatTotal} from '../../lib/money';
import type {Action} from '../../types/actions';
import {VehicleCard} from './VehicleCard';

interface Props extends ScreenHeaderProps {
  debt: VehicleDebt;
  exit: Action;
}

export function NoDebt({debt, exit, ...header}: Props): ReactNode {
  const {t} = useTranslation();
  const {lastPayment} = debt;
  return (
    <Screen {...header} footer={<Button {...exit} />}>
      <VehicleCard debt={debt} />
      <Outcome
        tone="success"
        icon="check"
        title={t('debt.none.title')}
        message={t('debt.none.message')}>
        {lastPayment && (
          <Card>
            <AppText role="heading" variant="label" color="primary">
              {t('debt.lastPayment')}
            </AppText>
            <DetailRow
              label={t('labels.amount')}
              value={formatTotal(lastPayment.amountCents)}
            />
            <ProofOfPayment {...lastPayment} />
          </Card>
        )}
      </Outcome>
    </Screen>
  );
}
