import '@/lib/i18n';

import Feather from '@expo/vector-icons/Feather';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { AmountEntry, Button, CodeInput, Stepper, TextField } from '..';

beforeAll(Feather.loadFont);

test('a button ignores presses while its action is pending', () => {
  const onPress = jest.fn(() => new Promise(() => {}));
  render(<Button label="결제" onPress={onPress} />);
  fireEvent.press(screen.getByRole('button'));
  fireEvent.press(screen.getByRole('button'));
  expect(onPress).toHaveBeenCalledTimes(1);
});

test('a stepper does not go above its maximum', () => {
  render(<Stepper label="샷" value={3} max={3} onChange={jest.fn()} />);
  expect(screen.getByRole('button', { name: '샷 늘리기' })).toBeDisabled();
});

test('a pasted code with a space completes the code input', () => {
  const onComplete = jest.fn();
  render(<CodeInput label="인증번호" value="" onChange={jest.fn()} onComplete={onComplete} />);
  fireEvent.changeText(screen.getByLabelText('인증번호'), '739 204');
  expect(onComplete).toHaveBeenCalledWith('739204');
});

test('an autofilled code replaces the digits that were typed before it', () => {
  const onChange = jest.fn();
  render(<CodeInput label="인증번호" value="12" onChange={onChange} />);
  fireEvent.changeText(screen.getByLabelText('인증번호'), '12739204');
  expect(onChange).toHaveBeenCalledWith('739204');
});

test('a text field passes text over its limit through unchanged', () => {
  const onChangeText = jest.fn();
  render(<TextField label="이름" value="한잔" characterLimit={2} onChangeText={onChangeText} />);
  fireEvent.changeText(screen.getByLabelText('이름'), '한잔ㅇ');
  expect(onChangeText).toHaveBeenCalledWith('한잔ㅇ');
});

test.each([
  ['금액 늘리기', 13_000],
  ['금액 줄이기', 12_000],
])('%s moves a typed 12,500 to the next step, %d', (name, expectedAmount) => {
  const onChange = jest.fn();
  render(<AmountEntry label="금액" value={12_500} min={1000} max={100_000} onChange={onChange} />);
  fireEvent.press(screen.getByRole('button', { name }));
  expect(onChange).toHaveBeenCalledWith(expectedAmount);
});
