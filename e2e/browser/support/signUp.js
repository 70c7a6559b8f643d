import { expect } from '@playwright/test';
import sharp from 'sharp';
import { button } from './controls.js';

// Each takes a page of the English app, and does what a person does on those screens.

export async function signInByCode(page, phone, code = '000000') {
  await page.getByLabel('Phone number').fill(phone);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByLabel('Code', { exact: true }).fill(code);
}

export async function fillProfile(page, { nickname, birthDate = '19950302' }) {
  await page.getByLabel('Nickname').fill(nickname);
  await page.getByLabel('Birth date').fill(birthDate);
  await page.getByRole('checkbox', { name: /18 or older/ }).check();
  await page.getByRole('checkbox', { name: /I accept/ }).check();
}

export async function submitProfile(page, profile) {
  await fillProfile(page, profile);
  await page.getByRole('button', { name: 'Continue' }).click();
}

/** From the Welcome screen to Neighborhood verification. */
export async function signUp(page, { phone, ...profile }) {
  await signInByCode(page, phone);
  await submitProfile(page, profile);
}

export async function chooseTransparentPhoto(page) {
  const create = { width: 64, height: 64, channels: 4, background: '#0000' };
  const buffer = await sharp({ create }).png().toBuffer();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Add a photo').click();
  await (await chooser).setFiles({ name: 'logo.png', mimeType: 'image/png', buffer });
  await expect(button(page, 'Remove photo')).toBeVisible();
}
