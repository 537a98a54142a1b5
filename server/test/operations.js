import { randomUUID } from 'node:crypto';
import { findArticles, upsertArticle } from '../src/articles/queries.js';
import { issueResetCode } from '../src/users/access.js';
import { openApiDocument } from './contract.js';
import {
  createHandedOffSite,
  createOnSiteDispatch,
  createSite,
  getSuccessBody,
  PASSWORD,
} from './factories.js';
import {
  buildEvent,
  buildOutcome,
  buildPanel,
  buildSite,
  buildSlot,
  createImage,
} from './payloads.js';
import { postEvent, postPhoto, sendRequest } from './requests.js';
import { clock, testServer } from './test-server.js';

const JPEG_BYTES = await createImage().jpeg().toBuffer();

/** Every operation in openapi.json, with its `method` and `pathTemplate`, by operation ID. */
export const OPERATIONS = Object.fromEntries(
  Object.entries(openApiDocument.paths).flatMap(([pathTemplate, methods]) =>
    Object.entries(methods).map(([method, operation]) => [
      operation.operationId,
      { ...operation, method: method.toUpperCase(), pathTemplate },
    ]),
  ),
);

/** Each returns the `params`, `json` and `form` of a valid request for `records` by `caller`. */
const INPUT_BUILDERS = {
  verifyInvitation: (_, { email, code }) => ({ json: { email, code } }),
  redeemInvitation: (_, { email, code }) => ({
    json: { email, code, password: PASSWORD },
  }),
  logIn: (_, { email }) => ({ json: { email, password: PASSWORD } }),
  refreshSession: (_, { refreshToken }) => ({ json: { refreshToken } }),
  updateCurrentUser: () => ({
    json: { displayName: 'Dana', phone: '555-0142', photoId: randomUUID() },
  }),
  receiveEvent: ({ site }) => ({
    json: buildEvent(site, { series: [{ t: clock.now(), amps: 14.8 }] }),
  }),
  getDispatch: ({ dispatch }) => ({ params: { id: dispatch.id } }),
  transitionDispatch: ({ offerId }) => ({
    params: { id: offerId },
    json: {
      action: 'decline',
      reason: 'Too far away',
      occurredAt: clock.now(),
    },
  }),
  submitOutcome: ({ dispatch }) => ({
    json: buildOutcome(dispatch.id, { photoIds: [randomUUID()] }),
  }),
  uploadPhoto: () => ({
    form: {
      id: randomUUID(),
      takenAt: clock.now().toISOString(),
      file: new Blob([JPEG_BYTES]),
    },
  }),
  downloadPhoto: ({ photoId }) => ({ params: { id: photoId } }),
  getArticle: ({ articleId }) => ({ params: { id: articleId } }),
  getSite: ({ site }) => ({ params: { id: site.id } }),
  listSiteRevisions: ({ site }) => ({ params: { id: site.id } }),
  saveSite: ({ draft: { id, version, panels } }) => ({
    params: { id },
    json: buildSite({
      baseVersion: version,
      locality: 'Millbrook',
      panels: structuredClone(panels),
    }),
  }),
  deleteSite: ({ draft }) => ({ params: { id: draft.id } }),
  handOffSite: ({ site }) => ({
    params: { id: site.id },
    json: { customerAcknowledged: true, occurredAt: clock.now() },
  }),
  savePanel: ({ draft }) => ({
    params: { id: draft.panels[0].id },
    json: buildPanel({ siteId: draft.id }),
  }),
  deletePanel: ({ draft }) => ({ params: { id: draft.panels[0].id } }),
  saveSlot: ({ draft }) => ({
    params: { id: draft.panels[0].slots[0].id },
    json: buildSlot({ panelId: draft.panels[0].id }),
  }),
  deleteSlot: ({ draft }) => ({ params: { id: draft.panels[0].slots[0].id } }),
};

/** Returns `user` with the `code` that the invitation operations accept. */
export async function addResetCode(user) {
  const { code } = await issueResetCode(testServer.dependencies, user.email);
  return { ...user, code };
}

async function createArticle() {
  const { pool } = testServer.dependencies;
  await upsertArticle(
    pool,
    {
      slug: 'lockout',
      topic: 'Safety',
      title: 'Lockout',
      summary: 'Isolate first.',
      trades: [],
      readingMinutes: 1,
      body: '<p>Test for voltage.</p>',
    },
    clock.now(),
  );
  const [article] = await findArticles(pool);
  return article;
}

/** Returns a new sphere with one record of each kind that an operation needs. */
export async function createOperationRecords() {
  const fixture = await createOnSiteDispatch();
  const { sphere, technician, electrician } = fixture;
  const offer = await postEvent(sphere, await createHandedOffSite(electrician));
  const photo = await postPhoto(technician, randomUUID(), JPEG_BYTES);
  return {
    ...fixture,
    technician: await addResetCode(technician),
    electrician: await addResetCode(electrician),
    offerId: getSuccessBody(offer).dispatchId,
    photoId: getSuccessBody(photo).id,
    articleId: (await createArticle()).id,
    draft: await createSite(electrician, { slots: [buildSlot({ label: '' })] }),
  };
}

/** Returns the kind of caller that an operation is for. */
export function getIntendedCaller(operationId) {
  const { pathTemplate } = OPERATIONS[operationId];
  if (pathTemplate === '/events') {
    return 'platform';
  }
  return /^\/(sites|panels|slots)/.test(pathTemplate)
    ? 'electrician'
    : 'technician';
}

export function buildOperationInput(operationId, records, caller) {
  return {
    params: {},
    query: {},
    headers: {
      'idempotency-key': randomUUID(),
      'x-forwarded-for': randomUUID(),
    },
    ...INPUT_BUILDERS[operationId]?.(records, caller),
  };
}

function buildFormData(fields) {
  const formData = new FormData();
  Object.entries(fields).forEach(([name, value]) => formData.set(name, value));
  return formData;
}

function encodeText(value) {
  return encodeURIComponent(String(value).toWellFormed());
}

export function sendOperation(
  operationId,
  caller,
  { params, query, headers, json, form },
) {
  const { method, pathTemplate } = OPERATIONS[operationId];
  // An empty segment would select another route.
  const pathname = pathTemplate.replace('{id}', encodeText(params.id) || '%20');
  return sendRequest(method, `${pathname}?${new URLSearchParams(query)}`, {
    token: caller.accessToken,
    headers: {
      ...headers,
      'idempotency-key': encodeText(headers['idempotency-key']),
    },
    json,
    body: form && buildFormData(form),
  });
}
