import {captureRef} from 'react-native-view-shot';
import {captureView} from './captureView';

jest.mock('react-native-view-shot', () => ({
  captureRef: jest.fn(async () => '/tmp/slip.png'),
}));

const view = {};

it.each([
  ['Android', 'file:///tmp/slip.png'],
  ['iOS', '/tmp/slip.png'],
])("makes a URI of %s's answer", async (_system, answer) => {
  captureRef.mockResolvedValueOnce(answer);

  expect(await captureView(view)).toBe('file:///tmp/slip.png');
});

it("draws a PNG at the view's own size", async () => {
  await captureView(view);

  expect(captureRef).toHaveBeenLastCalledWith(view, {
    format: 'png',
    useRenderInContext: true,
  });
});
