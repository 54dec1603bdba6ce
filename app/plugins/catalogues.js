const { mkdirSync, readdirSync, readFileSync, renameSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { deflateRawSync } = require('node:zlib');

const FOLDER = path.join(__dirname, '../src/i18n');
const PACK = path.join(__dirname, '../.cache/catalogue-pack.json');

function readCatalogues() {
  return readdirSync(FOLDER)
    .filter((file) => file.endsWith('.json'))
    .map((file) => [path.basename(file, '.json'), JSON.parse(readFileSync(path.join(FOLDER, file), 'utf8'))]);
}

function flatten(tree, prefix = '') {
  return Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flatten(value, `${prefix}${name}.`),
  );
}

const squeeze = (list) => deflateRawSync(JSON.stringify(list), { level: 9 }).toString('base64');

/**
 * Writes the file that src/i18n/catalogue.ts reads on a phone: the keys once, and each translation's texts in
 * that order, deflated. As plain JSON they would take several times the room, since Hermes stores UTF-16.
 */
function packCatalogues() {
  const translations = readCatalogues()
    .filter(([locale]) => locale !== 'en')
    .map(([locale, tree]) => [locale, new Map(flatten(tree))]);
  const keys = [...new Set(translations.flatMap(([, texts]) => [...texts.keys()]))];
  const texts = translations.map(([locale, own]) => [locale, squeeze(keys.map((key) => own.get(key) ?? ''))]);
  // Jest and Metro may both be at it.
  const draft = `${PACK}.${process.pid}`;
  mkdirSync(path.dirname(PACK), { recursive: true });
  writeFileSync(draft, JSON.stringify({ keys: squeeze(keys), texts: Object.fromEntries(texts) }));
  renameSync(draft, PACK);
}

const PROMPTS = {
  NSCameraUsageDescription: 'camera',
  NSContactsUsageDescription: 'contacts',
  NSMicrophoneUsageDescription: 'microphone',
  NSPhotoLibraryAddUsageDescription: 'savePhotos',
  NSPhotoLibraryUsageDescription: 'photos',
};

/** For Expo's `locales`, which puts each text between quotes as it is. Android words its prompts itself. */
function permissionPrompts() {
  const promptsOf = ({ permissions }) =>
    Object.entries(PROMPTS)
      .filter(([, name]) => permissions[name])
      .map(([key, name]) => [key, JSON.stringify(permissions[name]).slice(1, -1)]);
  // Expo stops at the first locale that has none.
  const worded = readCatalogues().filter(([, tree]) => tree.permissions);
  return Object.fromEntries(
    worded.map(([locale, tree]) => [locale, { ios: Object.fromEntries(promptsOf(tree)) }]),
  );
}

module.exports = { flatten, packCatalogues, permissionPrompts };
