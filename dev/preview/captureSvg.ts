import type {View} from 'react-native';

/** Stands in for view-shot by drawing the view's SVG on a canvas. */
export async function captureSvg(view: View): Promise<string> {
  const element = view as unknown as HTMLElement;
  const svg = element.querySelector('svg')?.cloneNode(true) as SVGSVGElement;
  svg.style.fontFamily = getComputedStyle(element).fontFamily;

  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(new XMLSerializer().serializeToString(svg))}`;
  await image.decode();

  const canvas = document.createElement('canvas');
  canvas.width = Math.round(image.width * devicePixelRatio);
  canvas.height = Math.round(image.height * devicePixelRatio);
  const context = canvas.getContext('2d') as CanvasRenderingContext2D;
  context.fillStyle = getComputedStyle(element).backgroundColor;
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/png');
}
