import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDevice} from '../context/DeviceContext';
import {useShift} from '../context/ShiftContext';
import {useNotify} from '../context/ToastContext';
import type {Paper, PrintResult} from '../device/Device';
import type {Issuer} from '../documents/paper';

export type PrintStatus = PrintResult | 'printing';

export type Compose = (issuer: Issuer) => Paper;

export interface PrinterControls {
  /** Null until something is printed. */
  status: PrintStatus | null;
  print(compose: Compose): Promise<void>;
  sharePdf(compose: Compose): Promise<void>;
}

export function usePrinter(): PrinterControls {
  const {t} = useTranslation();
  const {printer, sharing} = useDevice();
  const {user, centre} = useShift();
  const notify = useNotify();
  const [status, setStatus] = useState<PrintStatus | null>(null);

  function issuer(): Issuer {
    return {
      centreName: centre.name,
      clerkName: user.name,
      printedAt: new Date().toISOString(),
    };
  }

  async function print(compose: Compose): Promise<void> {
    setStatus('printing');
    setStatus(await printer.print(compose(issuer())));
  }

  async function sharePdf(compose: Compose): Promise<void> {
    const paper = compose(issuer());
    try {
      await sharing.share({
        uri: await printer.makePdf(paper),
        name: `${paper.name}.pdf`,
        type: 'application/pdf',
      });
    } catch {
      notify('danger', t('common.shareFailed'));
    }
  }

  return {status, print, sharePdf};
}
