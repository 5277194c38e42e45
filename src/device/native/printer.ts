import PrintService from 'react-native-print';
import type {Paper, Printer, PrintResult} from '../Device';
import {files} from './files';
import {toPath} from './fileUris';
import {makePdf} from './makePdf';

// iOS would print HTML through a plain text formatter, which drops the barcode.
async function printAsPdf(paper: Paper): Promise<PrintResult> {
  const pdf = await makePdf(paper);
  try {
    // iOS answers nothing for a cancelled job. Android answers with the job's name either way.
    const jobName: unknown = await PrintService.print({
      filePath: toPath(pdf),
      jobName: paper.name,
    });
    return jobName ? 'sent' : 'cancelled';
  } finally {
    // The print service has its own copy by now, and a file left behind is no failed print.
    await files.discard(pdf).catch(() => {});
  }
}

export const printer: Printer = {
  makePdf,
  print: paper => printAsPdf(paper).catch(() => 'failed'),
};
