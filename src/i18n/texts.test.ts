import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import * as texts from './texts';

const SOURCE_FOLDER = join(__dirname, '..');
const sources = readdirSync(SOURCE_FOLDER, { recursive: true, encoding: 'utf8' })
  .filter((path) => /\.tsx?$/.test(path) && !/\.test\.|^i18n.texts/.test(path))
  .map((path) => ({ path, code: readFileSync(join(SOURCE_FOLDER, path), 'utf8') }));
const allCode = sources.map(({ code }) => code).join('\n');
const captured = (text: string, pattern: RegExp) => [...text.matchAll(pattern)].map(([, x]) => x);

function flattened(prefix: string, value: string | object): [string, string][] {
  if (typeof value === 'string') return [[prefix, value]];
  return Object.entries(value).flatMap(([name, inner]) => flattened(`${prefix}.${name}`, inner));
}

const textsIn = (language: 'en' | 'de') =>
  new Map(Object.entries(texts).flatMap(([name, both]) => flattened(name, both[language])));
const [english, german] = [textsIn('en'), textsIn('de')];
const keys = new Set([...english.keys()].map((key) => key.replace(/_(one|other)$/, '')));
/** A whole group may be fetched at once. */
const withGroups = (key: string) => [key, key.slice(0, key.lastIndexOf('.'))];
const asked = new Set(captured(allCode, /\bt\(\s*'([^']+)'/g));

test('every file of texts is in use', () => {
  const names = readdirSync(join(__dirname, 'texts')).map((file) => file.replace('.ts', ''));
  expect(names.filter((name) => name !== 'index' && !(name in texts))).toEqual([]);
});

test('both languages have every text, with the same placeholders and both plural forms', () => {
  const outline = (language: Map<string, string>) =>
    Object.fromEntries(
      [...language].map(([key, text]) => [
        key,
        text.trim() === '' ? 'empty' : [...new Set(captured(text, /{{(.*?)}}/g))].sort(),
      ]),
    );
  expect(outline(german)).toEqual(outline(english));
  expect(Object.values(outline(english))).not.toContain('empty');
  const plurals = [...keys].filter((key) => !english.has(key));
  expect(
    plurals.filter((key) => !english.has(`${key}_one`) || !english.has(`${key}_other`)),
  ).toEqual([]);
});

test('no English phrase stands in for a German one', () => {
  const copied = [...english].filter(
    ([key, text]) => german.get(key) === text && /[a-z]{2} [a-z]{2}/.test(text),
  );
  expect(copied).toEqual([]);
});

test('every text that the code asks for exists', () => {
  const known = new Set([...keys].flatMap(withGroups));
  expect(asked.size).toBeGreaterThan(100);
  expect([...asked].filter((key) => !known.has(key))).toEqual([]);
});

test('every text is asked for', () => {
  const words = new Set(allCode.match(/\w+/g));
  // A key such as `media.${refusal}` uses the texts whose own name occurs in the code.
  const templates = captured(allCode, /`(\w+\.[\w.]*\$\{[^`]*)`/g).map(
    (template) => new RegExp(`^${template.replace(/\$\{.*?\}/g, String.raw`(\w+)`)}$`),
  );
  const isUsed = (key: string) =>
    allCode.includes(`'${key}'`) ||
    withGroups(key).some((name) => asked.has(name)) ||
    templates.some((template) =>
      template
        .exec(key)
        ?.slice(1)
        .every((name) => words.has(name)),
    );
  expect([...keys].filter((key) => !isUsed(key))).toEqual([]);
});

test('no screen spells out a text of its own', () => {
  const BETWEEN_TAGS = /[^=]>\s*([A-Za-z][^<>{}()=;]*)<\//g;
  const IN_A_PROP = /\b(?:label|title|text|hint|help|placeholder|accessibilityLabel)="([^"]+)"/g;
  const found = sources
    .filter(({ path }) => path.endsWith('.tsx'))
    .flatMap(({ path, code }) =>
      [...captured(code, BETWEEN_TAGS), ...captured(code, IN_A_PROP)].map((x) => `${path}: ${x}`),
    );
  expect(found).toEqual([]);
});
