import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { Button } from './button';

it('calls onPress without the event, so that a mutation can be passed directly', async () => {
  const onPress = jest.fn();
  await renderAsync(<Button label="Search" onPress={onPress} />);

  fireEvent.press(screen.getByRole('button', { name: 'Search' }));

  expect(onPress.mock.calls).toEqual([[]]);
});

it.each(['loading', 'disabled'])('ignores a press while %s', async (stateProp) => {
  const onPress = jest.fn();
  await renderAsync(<Button label="Search" onPress={onPress} {...{ [stateProp]: true }} />);

  fireEvent.press(screen.getByRole('button', { name: 'Search', disabled: true }));

  expect(onPress).not.toHaveBeenCalled();
});
