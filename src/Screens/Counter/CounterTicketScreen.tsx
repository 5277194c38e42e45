import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../Components/AppText';
import {Button} from '../../Components/Button';
import {Card} from '../../Components/Card';
import {PrintActions} from '../../Components/PrintActions';
import {PrintNotice} from '../../Components/PrintNotice';
import {Screen} from '../../Components/Screen';
import {ticketPaper} from '../../documents/ticket';
import {useNextTaxpayer} from '../../hooks/useNextTaxpayer';
import {useOnMount} from '../../hooks/useOnMount';
import {usePrinter, type Compose} from '../../hooks/usePrinter';
import {groupReference} from '../../lib/references';
import type {StaffScreenProps} from '../../types/routes';
import {AmountDue} from '../VehicleTax/AmountDue';
import {VehicleCard} from '../VehicleTax/VehicleCard';
import {useCounterHeader} from './useCounterHeader';

export function CounterTicketScreen({
  route,
}: StaffScreenProps<'CounterTicket'>): ReactNode {
  const {t} = useTranslation();
  const header = useCounterHeader();
  const nextTaxpayer = useNextTaxpayer();
  const printer = usePrinter();
  const {debt} = route.params;
  const ticket: Compose = issuer => ticketPaper(debt, issuer);
  useOnMount(() => printer.print(ticket));

  return (
    <Screen
      {...header}
      footer={
        <>
          <PrintActions
            label={t('print.again')}
            printer={printer}
            compose={ticket}
          />
          <Button {...nextTaxpayer} />
        </>
      }>
      <VehicleCard debt={debt} />
      <AmountDue label={t('counter.bankTicket')} debt={debt} />
      <Card>
        <AppText variant="small" color="muted" centred>
          {t('labels.reference')}
        </AppText>
        <AppText selectable variant="code" centred>
          {groupReference(debt.reference)}
        </AppText>
      </Card>
      <PrintNotice status={printer.status} />
    </Screen>
  );
}
