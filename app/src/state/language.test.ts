import { locales } from '@staff-messaging/contract/locales';
import { reloadAppAsync } from 'expo';
import { getLocales } from 'expo-localization';
import HermesPluralRules from 'intl-pluralrules/plural-rules';
import { I18nManager } from 'react-native';
import { flatten } from '../../plugins/catalogues';
import { withRealServer } from '../../test/phones';
import { eventually, type SimulatedPhone } from '../../test/simulated-phone';
import { i18n } from '../i18n';
import arabic from '../i18n/ar.json';
import { loadCatalogue } from '../i18n/catalogue';
import { layoutDirection } from '../i18n/direction';
import { createLanguage } from './language';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));
jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
const mockSilence = jest.fn();
jest.mock('./voice/voice', () => ({ voiceOf: () => ({ silence: mockSilence }) }));
let mockHeld = null;
jest.mock('./calls/calls', () => ({ callsOf: () => ({ store: { getState: () => ({ held: mockHeld }) } }) }));

const lab = withRealServer();
const restarts = jest.mocked(reloadAppAsync);
const setDevice = (languageTag) => jest.mocked(getLocales).mockReturnValue([{ languageTag }]);
let forced = false;

beforeEach(() => {
  jest.resetAllMocks();
  setDevice('en-GB');
  I18nManager.isRTL = forced = false;
  jest.spyOn(I18nManager, 'forceRTL').mockImplementation((value) => void (forced = value));
});

/** What Root and the sign-in gate do at each start. */
async function start(phone: SimulatedPhone) {
  await i18n.changeLanguage('en');
  const language = createLanguage(phone.engines.device.storage);
  await language.restore();
  language.follow(phone.session);
  return language;
}

async function restart(phone: SimulatedPhone) {
  await phone.restart();
  I18nManager.isRTL = forced;
  return start(phone);
}

test('acceptance 11: Arabic restarts the phone once, loses nothing, and is still there afterwards', async () => {
  const { id: workspaceId, conversation, members, bridge } = await lab.office();
  const to = { workspaceId, conversationId: conversation.id };
  const phone = await lab.phoneOf(members.omar);
  const language = await start(phone);
  const { drafts, outbox } = phone.session;
  mockHeld = { phase: 'active' };
  expect(await language.choose('ar')).toBe(false);
  mockHeld = null;
  phone.setNetwork(false);
  await outbox.send(to, { kind: 'text', body: 'Queued' });
  // These two are only in memory: a draft that the disk refused, and a recording under way.
  phone.hardware.diskFull = true;
  await expect(drafts.save({ ...to, kind: 'text', body: 'Half a thought' })).rejects.toThrow();
  await expect(language.choose('ar')).rejects.toThrow();
  expect([i18n.language, forced]).toEqual(['en', false]);
  phone.hardware.diskFull = false;
  mockSilence.mockImplementation(() => drafts.save({ ...to, kind: 'voice', durationMs: 3000 }));

  restarts.mockImplementation(async () => phone.hardware.kill());
  await language.choose('ar');
  await restart(phone);

  expect(restarts).toHaveBeenCalledTimes(1);
  expect([layoutDirection(), i18n.t('common.tabs.inbox')]).toEqual(['rtl', arabic.common.tabs.inbox]);
  expect(phone.session.drafts.get(conversation.id, 'text')?.body).toBe('Half a thought');
  expect(phone.session.drafts.get(conversation.id, 'voice')?.durationMs).toBe(3000);
  phone.setNetwork(true);
  await bridge.arrivals.waitFor(({ text }) => text === 'Queued');
  await eventually(async () => expect(await members.omar.api.get('/me')).toMatchObject({ locale: 'ar' }));
});

test('a phone that refuses to turn is not restarted again', async () => {
  const phone = await lab.phoneOf((await lab.office()).members.maya);
  jest.spyOn(I18nManager, 'forceRTL').mockImplementation(() => undefined);
  setDevice('iw-IL');
  await start(phone);
  await restart(phone);
  await restart(phone);
  expect([i18n.language, restarts.mock.calls.length]).toEqual(['he', 1]);
});

test('the device leads until a language is chosen, and a new phone takes the account’s', async () => {
  const { maya } = (await lab.office()).members;
  const saved = (locale) =>
    eventually(async () => expect(await maya.api.get('/me')).toMatchObject({ locale }));
  const phone = await lab.phoneOf(maya);
  setDevice('pt-AO');
  const first = await start(phone);
  await eventually(() => expect(first.store.getState().saved?.locale).toBe('pt-PT'));
  setDevice('zh-TW');
  const language = await restart(phone);
  await saved('zh-Hant');
  await language.choose('de');
  await saved('de');

  await start(await lab.phoneOf(maya));
  await eventually(() => expect(i18n.language).toBe('de'));
  expect(restarts).not.toHaveBeenCalled();
});

test('each packed catalogue unpacks to its file, and Hermes’ plural rules agree with it', async () => {
  for (const locale of locales.filter((one) => one !== 'en')) {
    await loadCatalogue(locale);
    const unpacked = flatten(i18n.getResourceBundle(locale, 'translation') ?? {}).filter(([, text]) => text);
    const file = flatten(require(`../i18n/${locale}.json`));
    expect(Object.fromEntries(unpacked)).toEqual(Object.fromEntries(file));
    const forms = (Rules) => [...new Rules(locale).resolvedOptions().pluralCategories].sort();
    expect([locale, forms(HermesPluralRules)]).toEqual([locale, forms(Intl.PluralRules)]);
  }
});

test('a text that a catalogue lacks is in English, and values keep their own direction', async () => {
  await loadCatalogue('ar');
  await i18n.changeLanguage('ar');
  expect(i18n.t('inbox.assignedTo', { name: '<Zoë> & co.' })).toContain('\u2068<Zoë> & co.\u2069');
  i18n.addResource('ar', 'translation', 'common.back', '');
  expect(i18n.t('common.back')).toBe('Back');
});
