import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import {
  createElectrician,
  createOfferedDispatch,
  createOnSiteDispatch,
  createSphere,
  createTechnician,
  createUser,
} from '../../test/factories.js';
import { buildEquipment, buildSlot, createImage } from '../../test/payloads.js';
import { postOutcome, postPhoto, sendGet } from '../../test/requests.js';
import { countRows, setUpTestServer } from '../../test/test-server.js';

setUpTestServer();

async function uploadAsNewUser(bytes) {
  const user = await createTechnician(await createSphere());
  const photoId = randomUUID();
  return { user, photoId, response: await postPhoto(user, photoId, bytes) };
}

async function getStoredMetadata({ user, photoId }, query = '') {
  const { body } = await sendGet(user, `/photos/${photoId}${query}`);
  return sharp(body).metadata();
}

async function createOfferWithEquipmentPhoto() {
  const photoId = randomUUID();
  const slot = buildSlot({
    equipment: buildEquipment({ photoIds: [photoId] }),
  });
  const fixture = await createOfferedDispatch({ slots: [slot] });
  await postPhoto(fixture.electrician, photoId);
  return { ...fixture, photoPath: `/photos/${photoId}` };
}

describe('POST /photos', () => {
  test.each(['jpeg', 'png', 'webp'])(
    'stores a %s as a JPEG with a 1600 px long edge',
    async format => {
      const bytes = await createImage({ width: 3200, height: 1600 })
        .toFormat(format)
        .toBuffer();

      const upload = await uploadAsNewUser(bytes);

      expect(await getStoredMetadata(upload)).toMatchObject({
        format: 'jpeg',
        width: 1600,
        height: 800,
      });
    },
  );

  test('stores a thumbnail', async () => {
    const upload = await uploadAsNewUser(
      await createImage({ width: 1600, height: 800 }).jpeg().toBuffer(),
    );

    expect(await getStoredMetadata(upload, '?size=thumbnail')).toMatchObject({
      width: 400,
    });
  });

  test('applies the EXIF orientation and strips the metadata', async () => {
    const upload = await uploadAsNewUser(
      await createImage().withMetadata({ orientation: 6 }).jpeg().toBuffer(),
    );

    const { width, height, exif } = await getStoredMetadata(upload);

    expect({ width, height, exif }).toEqual({
      width: 48,
      height: 64,
      exif: undefined,
    });
  });

  test('keeps the first file when an ID is repeated', async () => {
    const upload = await uploadAsNewUser();

    await postPhoto(
      upload.user,
      upload.photoId,
      await createImage({ width: 10 }).jpeg().toBuffer(),
    );

    expect(await getStoredMetadata(upload)).toMatchObject({ width: 64 });
  });

  test.each([
    ['an empty file', () => Buffer.alloc(0)],
    ['text', () => Buffer.from('not an image')],
    ['a GIF', () => createImage().gif().toBuffer()],
    [
      'a truncated JPEG',
      async () =>
        (
          await createImage({ width: 900, height: 900 }).jpeg().toBuffer()
        ).subarray(0, 2000),
    ],
  ])('rejects %s and stores nothing', async (_, createBytes) => {
    const { response, photoId } = await uploadAsNewUser(await createBytes());

    expect(response).toMatchObject({
      status: 400,
      body: { details: [{ path: 'file' }] },
    });
    expect(await countRows('photos', 'id', photoId)).toBe(0);
  });

  test("rejects an ID that another user's outcome reserved", async () => {
    const { company, technician, dispatch } = await createOnSiteDispatch();
    const photoId = randomUUID();
    await postOutcome(technician, dispatch.id, { photoIds: [photoId] });

    expect((await postPhoto(await createUser(company), photoId)).status).toBe(
      403,
    );
  });
});

test("an outcome cannot refer to another user's photo", async () => {
  const { photoId } = await uploadAsNewUser();
  const { technician, dispatch } = await createOnSiteDispatch();

  const response = await postOutcome(technician, dispatch.id, {
    photoIds: [photoId],
  });

  expect(response).toMatchObject({
    status: 400,
    body: { details: [{ path: 'photoIds' }] },
  });
});

describe('GET /photos/:id', () => {
  test('serves an equipment photo to the company that was offered the job', async () => {
    const { technician, photoPath } = await createOfferWithEquipmentPhoto();

    expect((await sendGet(technician, photoPath)).status).toBe(200);
  });

  test("serves an open job's equipment photo to another hub of the sphere", async () => {
    const { sphere, photoPath } = await createOfferWithEquipmentPhoto();

    expect(
      (await sendGet(await createElectrician(sphere), photoPath)).status,
    ).toBe(200);
  });

  test('hides an equipment photo from another company', async () => {
    const { sphere, photoPath } = await createOfferWithEquipmentPhoto();

    expect(
      (await sendGet(await createTechnician(sphere), photoPath)).status,
    ).toBe(404);
  });

  test("hides an equipment photo from another sphere's hub", async () => {
    const { photoPath } = await createOfferWithEquipmentPhoto();

    expect(
      (await sendGet(await createElectrician(await createSphere()), photoPath))
        .status,
    ).toBe(404);
  });

  test('hides an outcome photo from a colleague', async () => {
    const { company, technician, dispatch } = await createOnSiteDispatch();
    const photoId = randomUUID();
    await postOutcome(technician, dispatch.id, { photoIds: [photoId] });
    await postPhoto(technician, photoId);

    expect(
      (await sendGet(await createUser(company), `/photos/${photoId}`)).status,
    ).toBe(404);
  });
});
