import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../Components/AppText';
import {Button} from '../../Components/Button';
import {Card} from '../../Components/Card';
import {PrintActions} from '../../Components/PrintActions';
import {PrintNotice} from '../../Components/PrintNotice';
import {Screen} from '../../Components/Screen';
import {turnPaper} from '../../documents/turn';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {usePrinter} from '../../hooks/usePrinter';
import type {StaffScreenProps} from '../../types/routes';

export function IssuedTurnScreen({
  navigation,
  route,
}: StaffScreenProps<'IssuedTurn'>): ReactNode {
  const {t} = useTranslation();
  const printer = usePrinter();
  const {turn} = route.params;
  const title = t('turns.numbered', {number: turn.number});
  useAnnouncement(title);

  return (
    <Screen
      closes
      title={title}
      footer={
        <>
          <PrintActions
            label={t('turns.print')}
            printer={printer}
            compose={issuer => turnPaper(turn, issuer)}
          />
          <Button
            label={t('common.done')}
            onPress={() => navigation.popTo('Turns')}
          />
        </>
      }>
      <Card>
        <AppText
          variant="giant"
          color="primary"
          centred
          allowFontScaling={false}>
          {turn.number}
        </AppText>
        <AppText variant="title" centred>
          {t(`turns.services.${turn.serviceType}`)}
        </AppText>
        {turn.name !== null && (
          <AppText color="muted" centred>
            {turn.name}
          </AppText>
        )}
      </Card>
      <PrintNotice status={printer.status} />
    </Screen>
  );
}
