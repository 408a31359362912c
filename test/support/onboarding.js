import {eventually} from './eventually.js';

const press = (page, name) =>
  page.getByRole('button', {name, exact: true}).click();

/** From the welcome screen to Forwarding Setup, as a person would. */
export async function signInOnScreen(page, {phoneE164, lastTextTo}) {
  const number = page.getByRole('textbox', {name: 'Mobile number'});
  const pastPermissions = page.getByRole('button', {name: 'Continue'});
  await press(page, 'Get started');
  await number.or(pastPermissions).waitFor();
  if (await pastPermissions.isVisible()) {
    await pastPermissions.click();
  }

  const earlier = lastTextTo(phoneE164);
  await number.fill(phoneE164);
  await press(page, 'Send code');
  await eventually(() => lastTextTo(phoneE164) !== earlier);
  await page
    .getByRole('textbox', {name: '6-digit code'})
    .fill(lastTextTo(phoneE164).match(/\d{6}/)[0]);
  await page.getByRole('heading', {name: 'Forwarding Setup'}).waitFor();
}

/** Presses the recorder toggle for the first time and dials Verizon's code. */
export async function turnRecorderOn(page) {
  await page.getByRole('switch', {name: /^Recorder line/}).click();
  await page.getByRole('radio', {name: /^Verizon/}).click();
  await press(page, 'Dial from this device');
  await page.getByRole('switch', {name: 'Recorder line: On'}).waitFor();
}
