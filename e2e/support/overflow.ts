import type {Page} from '@playwright/test';

/** The texts in front that stick out sideways from their own box or from any around it. */
export function findOverflow(page: Page) {
  return page.$$eval('body *:not([aria-hidden=true] *)', elements =>
    elements
      .filter(element =>
        [...element.childNodes].some(
          node => node instanceof Text && node.data.trim(),
        ),
      )
      .filter(element => {
        const text = element.getBoundingClientRect();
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
        return (
          element instanceof HTMLElement &&
          element.scrollWidth > element.clientWidth + 1
        );
      })
      .map(element => element.textContent),
  );
}
