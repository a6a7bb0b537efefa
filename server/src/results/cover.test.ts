import { limits } from '@fullside/core';
import {
  createPhotoForm,
  createSidewaysPhoto,
  createSolidPhoto,
  createTestGroup,
  openSocket,
  readPixel,
  startTestServer,
  uploadCover,
} from '@fullside/test';
import sharp from 'sharp';
import { afterAll, describe, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(() => server.close());

const group = await createTestGroup(server, { memberCount: 1, pro: true });
const [admin, member] = group.players;
const greenPhoto = await createSolidPhoto('green');

async function createMatchdayWithCover(photo = greenPhoto) {
  const { id } = await group.createMatchday();
  return uploadCover(admin, id, photo);
}

describe('a 12-megapixel photo stored sideways with GPS tags', async () => {
  const original = await createSidewaysPhoto();
  const { coverPhotoUrl } = await createMatchdayWithCover(original);

  test('comes back upright', async () => {
    const image = await member.get(coverPhotoUrl);
    const [topRed] = await readPixel(image, 0.9, 0.1);
    const [bottomRed] = await readPixel(image, 0.1, 0.9);

    expect(await sharp(image).metadata()).toMatchObject({ width: 1920, height: 2560 });
    expect(topRed).toBeGreaterThan(240);
    expect(bottomRed).toBeLessThan(15);
  });

  test.each(['image', 'thumbnail'])('has no EXIF data as %s', async (size) => {
    const gpsInfoTag = Buffer.from([0x25, 0x88]);
    const stored = await member.get(`${coverPhotoUrl}?size=${size}`);

    expect((await sharp(original).metadata()).exif.includes(gpsInfoTag)).toBe(true);
    expect((await sharp(stored).metadata()).exif).toBeUndefined();
  });

  test('has a small thumbnail', async () => {
    const thumbnail = await member.get(`${coverPhotoUrl}?size=thumbnail`);
    expect(await sharp(thumbnail).metadata()).toMatchObject({ width: 360, height: 480 });
  });
});

test.each([
  ['a text file', 400, "isn't a photo", () => Buffer.from('not a photo')],
  ['an empty file', 400, "isn't a photo", () => Buffer.alloc(0)],
  ['a truncated JPEG', 400, "isn't a photo", () => greenPhoto.subarray(0, greenPhoto.length / 2)],
  [
    'an SVG',
    400,
    "isn't a photo",
    () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
  ],
  ['a file over 20 MB', 413, '20 MB at most', () => Buffer.alloc(limits.photoBytes + 1)],
  ['a 64-megapixel photo', 413, '60 megapixels at most', () => createSolidPhoto('red', 8000, 8000)],
])('%s is refused and the old cover stays', async (_name, status, message, createFile) => {
  const { id, coverPhotoUrl } = await createMatchdayWithCover();

  const reply = await admin.request(
    'PUT',
    `/matchdays/${id}/cover`,
    createPhotoForm(await createFile()),
  );

  expect(reply).toMatchObject({ status, body: { message: expect.stringContaining(message) } });
  expect(await member.get(`/matchdays/${id}/result`)).toMatchObject({ coverPhotoUrl });
  expect((await member.request('GET', coverPhotoUrl)).status).toBe(200);
});

test('a request without the photo field is refused', async () => {
  const { id } = await group.createMatchday();
  expect((await admin.request('PUT', `/matchdays/${id}/cover`, {})).body.code).toBe(
    'photo_missing',
  );
});

test.each([
  ['without a boundary', 'multipart/form-data'],
  ['that ends early', 'multipart/form-data; boundary=part'],
])('a multipart body %s is refused as bad input', async (_name, contentType) => {
  const { id } = await group.createMatchday();

  const response = await fetch(`${server.url}/matchdays/${id}/cover`, {
    method: 'PUT',
    headers: { Authorization: `Bearer ${admin.session.token}`, 'Content-Type': contentType },
    body: '--part\r\nContent-Disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\nabc',
  });

  expect(response.status).toBe(400);
});

test('replacing the cover deletes the previous photo', async () => {
  const { id, coverPhotoUrl: previousUrl } = await createMatchdayWithCover();

  const { coverPhotoUrl } = await uploadCover(admin, id, greenPhoto);

  expect((await member.request('GET', coverPhotoUrl)).status).toBe(200);
  expect((await member.request('GET', previousUrl)).status).toBe(404);
});

test('removing the cover deletes the photo', async () => {
  const { id, coverPhotoUrl } = await createMatchdayWithCover();

  expect(await admin.delete(`/matchdays/${id}/cover`)).toMatchObject({ coverPhotoUrl: null });
  expect((await member.request('GET', coverPhotoUrl)).status).toBe(404);
});

test("a member of another group can't fetch the cover", async () => {
  const { coverPhotoUrl } = await createMatchdayWithCover();
  const { admin: outsider } = await createTestGroup(server);

  expect((await outsider.request('GET', coverPhotoUrl)).status).toBe(404);
});

test('a new cover is announced on the socket', async () => {
  const { id } = await group.createMatchday();
  const socket = await openSocket(server.url, group.id, admin.session.token);

  await uploadCover(admin, id, greenPhoto);

  await expect.poll(socket.getTypes).toEqual(['resync', 'matchday.changed']);
});
