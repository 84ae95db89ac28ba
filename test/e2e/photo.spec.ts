import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { createJpegBlob, drawImage } from '../support/images';
import type { Member } from './support/backend';
import { fillAllButDuration, getOpenWorkoutId, openEditor } from './support/builderSteps';
import { expect, OFFLINE_TEST, test } from './support/fixtures';
import { getButton, getRadio, getText, goOffline, goOnline, signIn } from './support/steps';

async function choosePhoto(page: Page, buffer: Buffer, format: string) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, /^(Choose|Replace) photo$/).click();
  await (
    await fileChooser
  ).setFiles({ name: `photo.${format}`, mimeType: `image/${format}`, buffer });
}

function expectCoverWidth(page: Page, naturalWidth: number) {
  const cover = page.getByRole('img', { name: 'Cover photo' }).last();
  return expect(cover).toHaveJSProperty('naturalWidth', naturalWidth, { timeout: 45_000 });
}

/** Waits until the server has a photo for `workoutId`, and returns it. */
async function downloadPhoto(page: Page, member: Member, workoutId: string) {
  const fetchPhotoPath = async () => (await member.api.getWorkout(workoutId)).photoPath ?? '';
  await expect(async () => expect(await fetchPhotoPath()).not.toBe('')).toPass();
  return sharp(await (await page.request.get(await fetchPhotoPath())).body());
}

test('a rotated 12 MB original is stored upright at 1600 px with no location', async ({
  page,
  member,
}) => {
  const noise = { type: 'gaussian', mean: 128, sigma: 30 } as const;
  const original = await sharp({
    create: { width: 4000, height: 3000, channels: 3, background: 'grey', noise },
  })
    .withMetadata({ orientation: 6 })
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .jpeg({ quality: 100 })
    .toBuffer();
  expect(original.length).toBeGreaterThan(12_000_000);
  const { id } = await openEditor(page, member);

  await choosePhoto(page, original, 'jpeg');
  await expectCoverWidth(page, 1200);
  await getButton(page, 'Save').click();

  const { width, height, exif } = await (await downloadPhoto(page, member, id)).metadata();
  expect({ width, height, exif }).toEqual({ width: 1200, height: 1600, exif: undefined });
});

test('a WebP replaces a PNG, and is stored as JPEG', async ({ page, member }) => {
  const { id } = await openEditor(page, member);
  await choosePhoto(page, await drawImage({ width: 2000, height: 500 }).png().toBuffer(), 'png');
  await expectCoverWidth(page, 1600);

  await choosePhoto(page, await drawImage({ width: 640, height: 480 }).webp().toBuffer(), 'webp');
  await expectCoverWidth(page, 640);
  await getButton(page, 'Save').click();

  const photo = await downloadPhoto(page, member, id);
  expect(await photo.metadata()).toMatchObject({ format: 'jpeg', width: 640, height: 480 });
});

test('a transparent PNG is stored on white', async ({ page, member }) => {
  const { id } = await openEditor(page, member);

  await choosePhoto(
    page,
    await drawImage({ width: 300, height: 200, background: 'transparent' }).png().toBuffer(),
    'png',
  );
  await expectCoverWidth(page, 300);
  await getButton(page, 'Save').click();

  const { channels } = await (await downloadPhoto(page, member, id)).stats();
  expect(channels.map(({ min }) => min)).toEqual([255, 255, 255]);
});

test('a file that is no image is refused, and the photo stays', async ({
  page,
  member: _member,
}) => {
  await page.goto('/builder');
  await choosePhoto(page, await drawImage({ width: 300, height: 200 }).png().toBuffer(), 'png');
  await expectCoverWidth(page, 300);

  await choosePhoto(page, Buffer.from('Monday: squats'), 'jpeg');

  await expect(page.getByRole('alert')).toContainText("We couldn't read that as a photo");
  await expectCoverWidth(page, 300);
});

test('removing the photo removes it from the server', async ({ page, member }) => {
  const { id } = await openEditor(page, member);
  await member.api.uploadPhoto(id, await createJpegBlob());
  await page.reload();

  await getButton(page, 'Remove photo').click();
  await getButton(page, 'Save').click();

  await expect.poll(() => member.api.getWorkout(id)).toMatchObject({ photoPath: null });
});

test(
  'a workout and photo made offline reach a second device after a restart',
  OFFLINE_TEST,
  async ({ page, member, openSecondDevice }) => {
    await goOffline(page);
    await page.goto('/builder');
    await choosePhoto(page, await drawImage({ width: 800, height: 600 }).jpeg().toBuffer(), 'jpeg');
    await expectCoverWidth(page, 800);
    await fillAllButDuration(page, 'Basement Session');
    await getRadio(page, '15 min').click();
    await getButton(page, 'Save').click();
    await expect(page).toHaveURL(/\/w\//);
    const workoutId = getOpenWorkoutId(page);

    await page.reload();
    await expectCoverWidth(page, 800);
    await goOnline(page);
    await downloadPhoto(page, member, workoutId);

    const secondDevice = await openSecondDevice();
    await signIn(secondDevice, member, `/w/${workoutId}`);
    await expect(getText(secondDevice, 'Basement Session')).toBeVisible();
    await expectCoverWidth(secondDevice, 800);
  },
);
