import {Platform} from 'react-native';
import {generatePDF} from 'react-native-html-to-pdf';
import type {Paper} from '../Device';
import {toUri} from './fileUris';

// 4 mm. iOS places the text by the library's padding, and Android by the paper's own @page rule.
const IOS_TOP_MARGIN_POINTS = 11;

async function convert(paper: Paper): Promise<string> {
  const paddingTop = Platform.OS === 'ios' ? IOS_TOP_MARGIN_POINTS : 0;
  // With no fileName each PDF gets a file of its own, so deleting one never takes another.
  const {filePath} = await generatePDF({
    html: paper.html,
    width: paper.widthPoints,
    height: paper.heightPoints + paddingTop,
    paddingTop,
    // iOS would pad each side by 10 points, which narrows the barcode.
    paddingRight: 0,
    paddingBottom: 0,
    paddingLeft: 0,
    bgColor: '#FFFFFF',
  });
  return toUri(filePath);
}

let lastConversion: Promise<unknown> = Promise.resolve();

/** One at a time: given a second, Android refuses it and iOS never answers the first. */
export function makePdf(paper: Paper): Promise<string> {
  const conversion = lastConversion.then(() => convert(paper));
  lastConversion = conversion.catch(() => {});
  return conversion;
}
