import type {Page} from '@playwright/test';

/** The texts in view that stick out sideways from any box around them. */
export function findOverflow(page: Page) {
  return page.$$eval('body *:not([aria-hidden=true] *)', elements =>
    elements
      .filter(element =>
        [...element.childNodes].some(
          node => node instanceof Text && node.data.trim(),
        ),
      )
      .filter(element => {
        const contents = new Range();
        contents.selectNodeContents(element);
        const text = contents.getBoundingClientRect();
        for (
          let box = element.parentElement;
          box && text.width > 0;
          box = box.parentElement
        ) {
          const {left, right, width} = box.getBoundingClientRect();
          if (width > 0 && (text.left < left - 1 || text.right > right + 1)) {
            return true;
          }
        }
        return false;
      })
      .map(element => element.textContent),
  );
}
