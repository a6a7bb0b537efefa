import {
  auditScreen,
  createDuesGroup,
  createReceiptImage,
  createTestGroup,
  expect,
  getButton,
  getDialog,
  getVisibleText,
  test,
} from '../browser';

const getFinancesPath = (group) => `/group/${group.id}/finances`;
const getBalance = (page) => page.getByTestId('finances-balance');
const openPane = (page, name) => page.getByRole('tab', { name }).click();

async function fillPaymentForm(page) {
  await getButton(page, 'Pay').click();
  await getButton(getDialog(page), 'Bank transfer').click();
}

async function pickReceipt(page) {
  await getButton(page, 'Add receipt').click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose from library').click();
  const file = { name: 'receipt.jpg', mimeType: 'image/jpeg', buffer: await createReceiptImage() };
  await (await fileChooser).setFiles(file);
  await expect(getButton(page, 'Change receipt')).toBeVisible();
}

test('Check 9: a payment of 20 is pending until the admin confirms it', async ({
  server,
  openApp,
}) => {
  const group = await createDuesGroup(server);
  const adminPage = await openApp(group.admin, getFinancesPath(group));
  const memberPage = await openApp(group.regular, `/group/${group.id}`);
  await openPane(memberPage, 'Finances');
  await fillPaymentForm(memberPage);
  await memberPage.getByLabel('Amount').fill('20');
  await getButton(memberPage, 'Submit payment').click();

  await expect(memberPage.getByTestId('own-dues')).toContainText('Pending');
  await expect(adminPage.getByTestId('pending-dues')).toContainText('Bruno');
  await expect(getBalance(adminPage)).toHaveText('€0.00');
  await auditScreen(adminPage, 'finances-pending');

  await getButton(adminPage, "Confirm Bruno's payment for January 2027").click();

  for (const page of [adminPage, memberPage]) {
    await expect(getBalance(page)).toHaveText('€20.00');
    await expect(page.getByTestId('ledger-entry')).toContainText('Bruno+€20.00');
  }
  await expect(memberPage.getByTestId('own-dues')).toContainText('Paid');
});

test('a new group has empty states that name the next step', async ({ server, openApp }) => {
  const group = await createTestGroup(server);
  const page = await openApp(group.admin, getFinancesPath(group));
  await expect(getVisibleText(page, 'No entries yet')).toBeVisible();
  await auditScreen(page, 'finances-empty');

  await openPane(page, 'Dues');
  await expect(getButton(page, 'Open settings')).toBeVisible();
  await auditScreen(page, 'finances-dues-empty');
});

test("an admin sees a payment's receipt", async ({ server, openApp }) => {
  const group = await createDuesGroup(server);
  const memberPage = await openApp(group.regular, getFinancesPath(group));
  await fillPaymentForm(memberPage);
  await pickReceipt(memberPage);
  await auditScreen(memberPage, 'finances-pay');
  await getButton(memberPage, 'Submit payment').click();
  await expect(getVisibleText(memberPage, 'Payment submitted')).toBeVisible();

  const adminPage = await openApp(group.admin, getFinancesPath(group));
  await getButton(adminPage, /^Bruno/).click();

  const receipt = getDialog(adminPage).getByRole('img', { name: 'Receipt' });
  await expect(receipt).toHaveJSProperty('naturalWidth', 300);
  await auditScreen(adminPage, 'finances-payment');
});

test('a failed receipt upload keeps the payment and can be repeated', async ({
  server,
  openApp,
}) => {
  const group = await createDuesGroup(server);
  const page = await openApp(group.regular, getFinancesPath(group));
  await page.route('**/receipt', (route) => route.abort(), { times: 1 });
  await fillPaymentForm(page);
  await pickReceipt(page);
  await getButton(page, 'Submit payment').click();
  await expect(getVisibleText(page, "the receipt didn't upload")).toBeVisible();

  await getButton(page, /^January 2027/).click();
  await pickReceipt(page);

  expect((await group.getDues(group.regular)).payment.receiptUrl).toMatch(/^\/photos\//);
});

test('a rejected payment shows its reason and can be paid again', async ({ server, openApp }) => {
  const group = await createDuesGroup(server);
  await group.submitPayment();
  const adminPage = await openApp(group.admin, getFinancesPath(group));
  await getButton(adminPage, /^Bruno/).click();
  await getButton(adminPage, 'Reject').click();
  await adminPage.getByLabel('Reason').fill('Nothing has arrived');
  await auditScreen(adminPage, 'finances-reject');
  await getButton(adminPage, 'Reject payment').click();

  const memberPage = await openApp(group.regular, getFinancesPath(group));
  await getButton(memberPage, /was rejected/).click();
  await expect(getDialog(memberPage)).toContainText('Nothing has arrived');
  await auditScreen(memberPage, 'finances-rejected');
  await getButton(memberPage, 'Pay again').click();
  await memberPage.getByLabel('Method').fill('MB Way');
  await getButton(memberPage, 'Submit payment').click();

  await expect(adminPage.getByTestId('pending-dues')).toContainText('MB Way');
});

test('a short payment shows 15 of 20 until the remainder is added', async ({ server, openApp }) => {
  const group = await createDuesGroup(server);
  await group.createConfirmedPayment({ amount: '15' });
  const page = await openApp(group.admin, getFinancesPath(group));
  await openPane(page, 'Dues');
  await getButton(page, 'Bruno, January 2027: 15 of 20').click();
  await getButton(page, 'Add the remaining €5.00').click();
  await getButton(page, 'Close').click();

  await expect(getButton(page, 'Bruno, January 2027: Paid')).toBeVisible();
});

test('an admin records cash for a non-regular', async ({ server, openApp }) => {
  const group = await createDuesGroup(server);
  const page = await openApp(group.admin, getFinancesPath(group));
  await openPane(page, 'Dues');
  await getButton(page, 'Record cash').click();
  await getButton(page, 'Player: Choose').click();
  await page.getByRole('radio', { name: 'Carla' }).click();
  await auditScreen(page, 'finances-cash');
  await getButton(page, 'Record payment').click();

  await expect(getButton(page, 'Carla, January 2027: Paid')).toBeVisible();
  await auditScreen(page, 'finances-dues');
});

test.describe('the entry form', () => {
  async function fillExpenseForm(server, openApp, amount) {
    const group = await createDuesGroup(server);
    await group.addEntry({ category: 'Pitch', amount: '60' });
    const page = await openApp(group.admin, getFinancesPath(group));
    await getButton(page, 'Add entry').click();
    await page.getByLabel('Amount').fill(amount);
    await page.getByLabel('Category').fill(' pitch ');
    return page;
  }

  test("adds an expense to its category's total", async ({ server, openApp }) => {
    const page = await fillExpenseForm(server, openApp, '1.234,50');
    await expect(getDialog(page)).toContainText("That's €1,234.50.");
    await auditScreen(page, 'finances-new-entry');
    await getButton(page, 'Save entry').click();

    await expect(page.getByTestId('expense-categories')).toHaveText('Pitch€1,294.50');
  });

  test('shows an inline error for an ambiguous amount', async ({ server, openApp }) => {
    const page = await fillExpenseForm(server, openApp, '1.500');
    await getButton(page, 'Save entry').click();

    await expect(getDialog(page).getByRole('alert')).toContainText('Type 1500 or 1.50.');
  });

  test('adds one entry when it is saved again after a lost response', async ({
    server,
    openApp,
  }) => {
    const page = await fillExpenseForm(server, openApp, '10');
    await page.route('**/ledger', (route) => route.fetch().then(() => route.abort()));
    await getButton(page, 'Save entry').click();
    await expect(getDialog(page).getByRole('alert')).toContainText('needs a connection');
    await page.unrouteAll({ behavior: 'wait' });
    await getButton(page, 'Save entry').click();

    await expect(getVisibleText(page, 'Entry saved')).toBeVisible();
    await expect(getBalance(page)).toHaveText('-€70.00');
  });
});

test('a voided entry stays visible with its reason', async ({ server, openApp }) => {
  const group = await createDuesGroup(server);
  await group.addEntry({ note: 'January, first half' });
  const page = await openApp(group.admin, getFinancesPath(group));
  await openPane(page, 'Ledger');
  await page.getByTestId('ledger-entry').click();
  await auditScreen(page, 'finances-entry');
  await getButton(page, 'Void entry').click();
  await page.getByLabel('Reason').fill('Entered twice');
  await auditScreen(page, 'finances-void');
  await getButton(page, 'Void entry').click();

  await expect(page.getByTestId('ledger-entry')).toContainText('Voided: Entered twice');
  await auditScreen(page, 'finances-ledger');
});
