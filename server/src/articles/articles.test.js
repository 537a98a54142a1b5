import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { runAdminCommandAsJson } from '../../test/admin.js';
import { createSphere, createTechnician } from '../../test/factories.js';
import { sendGet, sendRequest } from '../../test/requests.js';
import { clock, setUpTestServer, testServer } from '../../test/test-server.js';
import { parseArticle } from './parsing.js';

setUpTestServer();

beforeEach(async () => {
  await testServer.dependencies.pool.query('DELETE FROM articles');
});

function buildSource({ body = 'Test for **voltage**.', ...overrides } = {}) {
  const fields = {
    title: 'Lockout',
    topic: 'Safety',
    summary: 'Isolate first.',
    ...overrides,
  };
  const lines = Object.entries(fields).map(entry => entry.join(': '));
  return ['---', ...lines, '---', body, ''].join('\n');
}

function parseSource(source) {
  return parseArticle('lockout.md', Buffer.from(source));
}

async function importFiles(sourcesByFileName) {
  const directory = await mkdtemp(path.join(os.tmpdir(), 'inrush-articles-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  for (const [fileName, source] of Object.entries(sourcesByFileName)) {
    await writeFile(path.join(directory, fileName), source);
  }
  return runAdminCommandAsJson('article', 'import', directory);
}

async function getAsTechnician(pathname) {
  return sendGet(await createTechnician(await createSphere()), pathname);
}

describe('parsing', () => {
  test.each([
    '<script>alert(1)</script>',
    '<img src=x onerror=alert(1)>',
    '[tap](javascript:alert(1))',
    '[tap](JaVa&#83;cript:alert(1))',
    '<javascript:alert(1)>',
    '[tap](data:text/html;base64,PHNjcmlwdD4=)',
  ])('renders %s as text', body => {
    expect(parseSource(buildSource({ body })).body).toMatch(
      /^<p>[^<]*<\/p>\n$/,
    );
  });

  test.each(['---js', '--- javascript', '\uFEFF---JS', '---\rjs'])(
    'does not evaluate front matter that starts with %j',
    firstLine => {
      const source = `${firstLine}\n{ title: (globalThis.wasEvaluated = true) }\n---\nText`;

      expect(() => parseSource(source)).toThrow('lockout.md: front matter');
      expect(globalThis.wasEvaluated).toBeUndefined();
    },
  );

  test('reads a file with a BOM and CRLF like any other', () => {
    const source = buildSource({
      trades: '\n  - well',
      order: 3,
      body: '## 10 µF\n\n```\na\nb\n```',
    });

    expect(parseSource(`\uFEFF${source.replaceAll('\n', '\r\n')}`)).toEqual(
      parseSource(source),
    );
  });

  test('reads no-break spaces as spaces', () => {
    const source = buildSource({ body: '## First step' });

    expect(parseSource(source.replaceAll(' ', '\u00A0'))).toEqual(
      parseSource(source),
    );
  });

  test.each([
    [200, 1],
    [201, 2],
  ])('estimates %i words as %i minutes', (wordCount, readingMinutes) => {
    const source = buildSource({ body: 'word '.repeat(wordCount) });

    expect(parseSource(source)).toMatchObject({ readingMinutes });
  });

  test.each([
    ['title', buildSource({ title: '' })],
    ['trades.1', buildSource({ trades: '[well, roofing]' })],
    ['trade', buildSource({ trade: 'well' })],
    ['eventKind', buildSource({ eventKind: 'surge' })],
    ['order', buildSource({ order: 'first' })],
    ['body', buildSource({ body: '' })],
    ['front matter', buildSource({ title: 'Safety: lockout' })],
    ['front matter', '# No front matter'],
    ['encoding', Buffer.from(buildSource({ body: '10 µF' }), 'latin1')],
  ])('names the file and its invalid %s on one line', (field, source) => {
    expect(() => parseSource(source)).toThrow(
      new RegExp(`^lockout.md: ${field}: .+$`),
    );
  });
});

describe('article import', () => {
  test('keeps the ID and updatedAt of an article that only moved', async () => {
    const firstImport = await importFiles({ 'a.md': buildSource() });
    clock.advanceBy({ days: 1 });

    expect(await importFiles({ 'a.md': buildSource({ order: 2 }) })).toEqual(
      firstImport,
    );
  });

  test('keeps the ID and changes updatedAt of an edited article', async () => {
    const [original] = await importFiles({ 'a.md': buildSource() });
    clock.advanceBy({ days: 1 });

    const [edited] = await importFiles({
      'a.md': buildSource({ body: 'New text.' }),
    });

    expect(edited.id).toBe(original.id);
    expect(edited.updatedAt).not.toBe(original.updatedAt);
  });

  test('stores nothing when one file is invalid', async () => {
    const files = { 'a.md': buildSource(), 'b.md': buildSource({ topic: '' }) };

    await expect(importFiles(files)).rejects.toThrow('b.md: topic');
    expect(await runAdminCommandAsJson('article', 'list')).toEqual([]);
  });

  test('rejects a directory with no article', async () => {
    await expect(
      importFiles({ 'notes.txt': '', '._a.md': '' }),
    ).rejects.toThrow('contains no .md file');
  });
});

describe('GET /articles', () => {
  test('lists articles by order, then those without one', async () => {
    await importFiles({
      'a.md': buildSource({ title: 'Last' }),
      'b.md': buildSource({ title: 'Second', order: 10 }),
      'c.md': buildSource({ title: 'First', order: 9 }),
    });

    const { body } = await getAsTechnician('/articles');

    expect(body.items.map(article => article.title)).toEqual([
      'First',
      'Second',
      'Last',
    ]);
  });

  test('requires a signed-in user', async () => {
    expect((await sendRequest('GET', '/articles')).status).toBe(401);
  });
});

describe('GET /articles/:id', () => {
  test('returns the HTML body with the front matter', async () => {
    const [{ id }] = await importFiles({
      'a.md': buildSource({
        trades: '[well, electrical]',
        eventKind: 'no_draw',
      }),
    });

    expect((await getAsTechnician(`/articles/${id}`)).body).toMatchObject({
      trades: ['well', 'electrical'],
      eventKind: 'no_draw',
      body: '<p>Test for <strong>voltage</strong>.</p>\n',
    });
  });

  test('answers 404 for an unknown ID', async () => {
    expect((await getAsTechnician(`/articles/${randomUUID()}`)).status).toBe(
      404,
    );
  });
});
