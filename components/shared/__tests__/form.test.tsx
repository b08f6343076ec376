import Feather from '@expo/vector-icons/Feather';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { ApiRequestError } from '@/lib/api/errors';
import { i18n } from '@/lib/i18n';

import { showSubmitError, useAppForm } from '..';

beforeAll(Feather.loadFont);

const INVALID_NAME_ERROR = new ApiRequestError({
  code: 'INVALID_INPUT',
  message: 'The request is invalid.',
  details: { fields: { 'options.0.name': ['Shorter than minimum length 1.'] } },
});

function RejectedForm() {
  const form = useAppForm({
    defaultValues: { options: [{ name: '' }] },
    onSubmit: ({ formApi }) => showSubmitError(formApi, INVALID_NAME_ERROR),
  });
  return (
    <form.AppForm>
      <form.AppField name="options[0].name">
        {(field) => <field.TextField label="이름" />}
      </form.AppField>
      <form.SubmitButton label="저장" />
    </form.AppForm>
  );
}

function submitRejectedForm() {
  render(<RejectedForm />);
  fireEvent.press(screen.getByRole('button', { name: '저장' }));
  return screen.findByText(i18n.t('common.invalidField'));
}

test('a field that the server rejected shows translated text', async () => {
  expect(await submitRejectedForm()).toBeOnTheScreen();
});

test('editing a rejected field clears its error', async () => {
  await submitRejectedForm();
  fireEvent.changeText(screen.getByLabelText('이름'), '사이즈');
  expect(screen.queryByText(i18n.t('common.invalidField'))).toBeNull();
});
