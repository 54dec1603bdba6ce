const tests = '\\.test\\.tsx?$|/test/|/testing/|/__mocks__/';
const packages = (names) => `node_modules/(${names.join('|')})/`;

/** What each of the app's folders may import, besides itself and the three shared ones. */
const shared = ['theme', 'i18n', 'lib'];
const layers = {
  navigation: ['screens', 'components', 'hooks', 'auth', 'state', 'api', 'native', 'ui'],
  screens: ['components', 'hooks', 'auth', 'state', 'api', 'native', 'ui'],
  components: ['hooks', 'auth', 'ui'],
  hooks: ['auth', 'state', 'api', 'native'],
  auth: ['hooks', 'state', 'api', 'native'],
  state: ['api', 'native'],
  api: [],
  native: [],
  ui: [],
  theme: [],
  i18n: [],
  lib: [],
};

const deviceModules = [
  'expo-(audio|clipboard|contacts|crypto|device|document-picker|file-system|haptics|image-picker)',
  'expo-(intent-launcher|keep-awake|localization|network|secure-store|sharing|video)',
  '@react-native-async-storage|@react-native-firebase|@notifee|react-native-(webrtc|incall-manager)|idb-keyval',
];

/** Types are erased before this runs, so a type may be imported from any layer. */
module.exports = {
  forbidden: [
    { name: 'no-cycles', from: {}, to: { circular: true } },
    {
      name: 'programs-share-only-the-contract',
      from: { path: '^(app|server|console|standin|contract)/', pathNot: tests },
      to: { path: '^(app|server|console|standin|testbed|demo|e2e|bench)/', pathNot: '^$1/' },
    },
    {
      name: 'tests-reach-other-programs-through-the-testbed',
      from: { path: '^(app|server|console|standin|contract|testbed|demo|e2e)/' },
      to: { path: '^(app|server|console)/', pathNot: '^$1/' },
    },
    ...Object.entries(layers).map(([folder, below]) => ({
      name: `app-${folder}-imports-downwards`,
      from: { path: `^app/src/${folder}/`, pathNot: tests },
      to: { path: '^app/src/', pathNot: `^app/src/(${[folder, ...below, ...shared].join('|')})/` },
    })),
    {
      name: 'app-state-is-react-free',
      from: { path: '^app/src/(state|api)/', pathNot: tests },
      to: { path: packages(['react', 'react-native']) },
    },
    {
      name: 'app-network-only-in-api',
      from: { path: '^app/src/', pathNot: `^app/src/api/|${tests}` },
      to: { path: packages(['axios', 'socket.io-client']) },
    },
    {
      name: 'app-devices-only-in-native',
      from: { path: '^app/src/', pathNot: `^app/src/native/|${tests}` },
      to: { path: packages(deviceModules) },
    },
  ].map((rule) => ({ severity: 'error', ...rule })),
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^[^/]+/dist/' },
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'default'] },
  },
};
