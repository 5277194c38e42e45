import {generatePDF} from 'react-native-html-to-pdf';
import PrintService from 'react-native-print';
import type {Paper, Printer} from '../Device';
import {toPath, toUri} from './fileUris';

async function makePdf(paper: Paper): Promise<string> {
  const {filePath} = await generatePDF({
    html: paper.html,
    fileName: paper.name,
    width: paper.widthPoints,
    height: paper.heightPoints,
    padding: 0,
    bgColor: '#FFFFFF',
  });
  return toUri(filePath);
}

export const printer: Printer = {
  makePdf,
  async print(paper) {
    try {
      // iOS would print HTML through a plain text formatter, which drops the barcode.
      const filePath = toPath(await makePdf(paper));
      // iOS answers nothing for a cancelled job. Android answers with the job's name either way.
      const jobName: unknown = await PrintService.print({
        filePath,
        jobName: paper.name,
      });
      return jobName ? 'sent' : 'cancelled';
    } catch {
      return 'failed';
    }
  },
};
