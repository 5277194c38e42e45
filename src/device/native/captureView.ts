import type {View} from 'react-native';
import {captureRef} from 'react-native-view-shot';
import {toUri} from './fileUris';

/** Gives no width or height, because resizing would blur the bars. */
export async function captureView(view: View): Promise<string> {
  // iOS then draws the view itself, however it is scaled or scrolled, instead of copying the screen.
  return toUri(
    await captureRef(view, {format: 'png', useRenderInContext: true}),
  );
}
