import { screen } from '@testing-library/react-native';
import { pressAndroidBack, pressButton, typeText } from '../support/actions';
import { renderApp } from '../support/render-app';
import { seed } from '../support/server';

const formPath = `/group/${seed.ids.group}/new-matchday`;

const findGroupList = () => screen.findByRole('button', { name: 'Your account' });

async function pressBackOnEditedForm() {
  await renderApp(formPath);
  await typeText('Venue', 'Riverside');
  await pressAndroidBack();
}

test('Back closes an unedited form', async () => {
  await renderApp(formPath);
  await screen.findByLabelText('Venue');

  await pressAndroidBack();

  expect(await findGroupList()).toBeOnTheScreen();
});

test('Back keeps an edited form if the user keeps editing', async () => {
  await pressBackOnEditedForm();

  await pressButton('Keep editing');

  expect(screen.getByDisplayValue('Riverside')).toBeOnTheScreen();
});

test('Back closes an edited form if the user discards the changes', async () => {
  await pressBackOnEditedForm();

  await pressButton('Discard');

  expect(await findGroupList()).toBeOnTheScreen();
});

test('Back returns from the sign-in code to the address', async () => {
  await renderApp('/', null);
  await typeText('E-mail', 'nina@example.com');
  await pressButton('Send code');
  await screen.findByText('Check your mail');

  await pressAndroidBack();

  expect(screen.getByDisplayValue('nina@example.com')).toBeOnTheScreen();
});
