import {BackHandler} from 'react-native';
import {backButton} from './backButton';

const remove = jest.fn();
const addEventListener = jest
  .spyOn(BackHandler, 'addEventListener')
  .mockReturnValue({remove});

it('keeps a press from the navigator', () => {
  const onPress = jest.fn();
  backButton.takeOver(onPress);

  const isHandled = addEventListener.mock.lastCall[1]();

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(isHandled).toBe(true);
});

it('gives the button back', () => {
  const giveBack = backButton.takeOver(() => {});

  giveBack();

  expect(remove).toHaveBeenCalledTimes(1);
});
