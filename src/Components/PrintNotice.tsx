import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {PrintStatus} from '../hooks/usePrinter';
import type {Emblem} from './IconChip';
import {Notice} from './Notice';

export const printEmblems: Record<PrintStatus, Emblem> = {
  printing: {icon: 'printer-outline', tone: 'info'},
  sent: {icon: 'printer-check', tone: 'success'},
  cancelled: {icon: 'printer-off-outline', tone: 'warning'},
  failed: {icon: 'printer-alert', tone: 'danger'},
};

export function PrintNotice({status}: {status: PrintStatus | null}): ReactNode {
  const {t} = useTranslation();
  return (
    status && (
      <Notice
        {...printEmblems[status]}
        title={t(`print.status.${status}.title`)}
        message={t(`print.status.${status}.message`)}
      />
    )
  );
}
