import { readdirSync, readFileSync } from 'node:fs';
import { escapeRegExp, flattenObject, mapValues } from 'es-toolkit';
import { LANGUAGES, type Language } from '@/types/settings.types';
import { TRANSLATIONS } from '.';

function listPlaceholdersByKey(language: Language) {
  return mapValues(
    flattenObject(TRANSLATIONS[language]),
    (text) =>
      String(text)
        .match(/{{.*?}}/g)
        ?.sort() ?? [],
  );
}

test.each(LANGUAGES)('%s has the keys and placeholders of English', (language) => {
  expect(listPlaceholdersByKey(language)).toEqual(listPlaceholdersByKey('en'));
});

test('every key is used in the source', () => {
  const source = readdirSync('src', { recursive: true, encoding: 'utf8' })
    .filter((filePath) => /(?<!\.test)\.tsx?$/.test(filePath))
    .map((filePath) => readFileSync(`src/${filePath}`, 'utf8'))
    .join('\n');
  // A template such as `signal.quality.${quality}` uses every key that it can produce.
  const templatePatterns = [...source.matchAll(/`([a-z][\w.]*\.)\$\{[^`]*?\}([\w.]*)`/g)].map(
    ([, prefix = '', suffix = '']) => new RegExp(`^${escapeRegExp(prefix)}\\w+${escapeRegExp(suffix)}$`),
  );

  const unusedKeys = Object.keys(flattenObject(TRANSLATIONS.en))
    .map((key) => key.replace(/_(one|other)$/, ''))
    .filter((key) => !source.includes(`'${key}'`) && !templatePatterns.some((pattern) => pattern.test(key)));
  expect(unusedKeys).toEqual([]);
});
