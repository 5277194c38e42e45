import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Compose, PrinterControls} from '../hooks/usePrinter';
import {Button} from './Button';
import {SideBySide} from './SideBySide';

interface Props {
  label: string;
  printer: PrinterControls;
  compose: Compose;
}

/** The phone never reports a missing printer, so the PDF is always offered beside it. */
export function PrintActions({label, printer, compose}: Props): ReactNode {
  const {t} = useTranslation();
  const isPrinting = printer.status === 'printing';
  return (
    <SideBySide>
      <Button
        kind="secondary"
        icon="printer-outline"
        label={label}
        busy={isPrinting}
        onPress={() => printer.print(compose)}
      />
      <Button
        kind="secondary"
        icon="file-pdf-box"
        label={t('print.sharePdf')}
        onPress={() => printer.sharePdf(compose)}
      />
    </SideBySide>
  );
}
