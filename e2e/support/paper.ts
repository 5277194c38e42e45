import type {Browser, Page} from '@playwright/test';
import type {Paper} from '../../src/device/Device';

const ROLL_DPI = 203;
const CSS_DPI = 96;

export async function onRoll<Result>(
  browser: Browser,
  paper: Paper,
  read: (page: Page) => Promise<Result>,
) {
  const page = await browser.newPage({
    viewport: {
      width: Math.round((paper.widthPoints * CSS_DPI) / 72),
      height: 100,
    },
    deviceScaleFactor: ROLL_DPI / CSS_DPI,
  });
  await page.setContent(paper.html);
  const result = await read(page);
  await page.close();
  return result;
}

/** A PNG with one pixel for each dot of an 80 mm thermal printer. */
export function printAt203Dpi(browser: Browser, paper: Paper) {
  return onRoll(browser, paper, page => page.screenshot({fullPage: true}));
}

/** The words on the paper, with single spaces between them. */
export async function readPaper(browser: Browser, paper: Paper) {
  return (await onRoll(browser, paper, page => page.innerText('body'))).replace(
    /\s+/g,
    ' ',
  );
}

/** How many pages the paper's PDF has. */
export async function countPages(browser: Browser, paper: Paper) {
  const size = {
    width: `${paper.widthPoints / 72}in`,
    height: `${paper.heightPoints / 72}in`,
  };
  const pdf = await onRoll(browser, paper, page => page.pdf(size));
  return pdf.toString('latin1').match(/\/Type \/Page\b/g)!.length;
}
