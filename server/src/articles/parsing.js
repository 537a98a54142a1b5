import path from 'node:path';
import matter from 'gray-matter';
import MarkdownIt from 'markdown-it';
import * as v from 'valibot';
import { createInvalidRequestError } from '../errors.js';
import { frontMatterSchema, markdownSchema, slugSchema } from './schemas.js';

const WORDS_PER_MINUTE = 200;

// With html: false, markdown-it escapes tags. It also refuses javascript: and file: links.
const markdownRenderer = new MarkdownIt({ html: false });
const utf8Decoder = new TextDecoder('utf-8', { fatal: true });

function createFileError(fileName, field, problem) {
  return createInvalidRequestError([
    { path: `${fileName}: ${field}`, problem },
  ]);
}

function validateField(fileName, field, schema, value) {
  const { success, output, issues } = v.safeParse(schema, value);
  if (!success) {
    const [issue] = issues;
    throw createFileError(
      fileName,
      v.getDotPath(issue) ?? field,
      issue.message,
    );
  }
  return output;
}

function decodeText(fileName, bytes) {
  try {
    return utf8Decoder.decode(bytes);
  } catch {
    throw createFileError(fileName, 'encoding', 'must be UTF-8');
  }
}

function splitFrontMatter(fileName, text) {
  // gray-matter reads a language name after the delimiter, and passes "---js" content to eval.
  if (!/^---[ \t]*\r?\n/.test(text)) {
    throw createFileError(
      fileName,
      'front matter',
      'must start with a line that holds only "---"',
    );
  }
  try {
    // Passing options turns off gray-matter's cache, which also stores a failed parse.
    return matter(text, { language: 'yaml' });
  } catch (error) {
    const [firstLine] = error.message.split(/:?\n/);
    throw createFileError(
      fileName,
      'front matter',
      `must be valid YAML (${firstLine})`,
    );
  }
}

/** Returns the article in `bytes`, or throws an error that names `fileName` and the invalid field. */
export function parseArticle(fileName, bytes) {
  const slug = validateField(
    fileName,
    'file name',
    slugSchema,
    path.parse(fileName).name,
  );
  // Pasted text has no-break spaces, which neither YAML nor Markdown accepts as separators.
  const text = decodeText(fileName, bytes)
    .replaceAll('\u00A0', ' ')
    .trimStart();
  const { data, content } = splitFrontMatter(fileName, text);
  const frontMatter = validateField(
    fileName,
    'front matter',
    frontMatterSchema,
    data,
  );
  const markdown = validateField(fileName, 'body', markdownSchema, content);
  return {
    ...frontMatter,
    slug,
    readingMinutes: Math.ceil(markdown.split(/\s+/).length / WORDS_PER_MINUTE),
    body: markdownRenderer.render(markdown),
  };
}
