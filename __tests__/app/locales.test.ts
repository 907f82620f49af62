import {readdirSync, readFileSync} from 'node:fs';
import {languages} from '../../contract/language.ts';
import {screenText, texts} from '../../src/locales';

function flatten(node, path = '') {
  return typeof node === 'string'
    ? [[path, node]]
    : Object.entries(node).flatMap(([key, child]) =>
        flatten(child, `${path}.${key}`),
      );
}

const placeholdersOf = text =>
  [...new Set(text.match(/{{.+?}}/g))].sort().join();

// Read from the source, which also has the screens that the phone leaves out.
const screens = readdirSync('src/screens', {recursive: true})
  .filter(file => /\.tsx?$/.test(file))
  .flatMap(file => {
    const source = readFileSync(`src/screens/${file}`, 'utf8');
    return (
      source.match(/\w+(?=: screen[(<])|(?<=<EntryFrame\s+screen=")\w+/g) ?? []
    );
  });

test('Turkish has every English text, with the same placeholders', () => {
  const shapeOf = language =>
    Object.fromEntries(
      flatten(texts[language]).map(([key, text]) => [
        key,
        placeholdersOf(text),
      ]),
    );
  expect(shapeOf('tr')).toEqual(shapeOf('en'));
});

test('no two screens share a name, nor do their texts', () => {
  const described = Object.values(texts.en).flatMap(area =>
    Object.keys(area.screens),
  );
  for (const names of [screens, described]) {
    expect(names.filter((name, index) => names.indexOf(name) < index)).toEqual(
      [],
    );
  }
});

describe.each(languages)('%s', language => {
  const all = new Map(flatten(texts[language]));

  test('no text is blank', () => {
    expect([...all].filter(([, text]) => !text.trim())).toEqual([]);
  });

  test('every plural has both forms', () => {
    const forms = [...all.keys()]
      .filter(key => key.endsWith('_one'))
      .map(key => key.replace(/_one$/, '_other'));
    expect(forms.filter(key => !all.has(key))).toEqual([]);
  });

  test('every screen has a title and help', () => {
    expect(screens).toEqual(expect.arrayContaining(['More', 'SignIn']));
    const lacking = screens.filter(name => {
      const {title, help} = screenText(name, language);
      return !title || help.length < 40;
    });
    expect(lacking).toEqual([]);
  });
});
