// The one-way import rules of docs/architecture.md.
const forbid = (files, patterns, ignores) => ({
  files,
  ...(ignores && { ignores }),
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});
const folders = (names, message) =>
  names.length > 0 ? [{ regex: `^(@/|(\\.\\./)+)(${names.join('|')})(/|$)`, message }] : [];

const phone = 'apps/phone/src';
const features = [
  'sign-in',
  'home',
  'caravans',
  'load',
  'sun',
  'satellite',
  'skyline',
  'level',
  'maintenance',
  'checklists',
  'diary',
  'pitches',
  'moderation',
  'settings',
];
const phoneLayers = [
  ['navigation'],
  ['features'],
  ['components', 'hooks'],
  ['store'],
  ['services'],
  ['api'],
  ['theme', 'i18n'],
];
const above = (layer) =>
  folders(
    phoneLayers
      .slice(
        0,
        phoneLayers.findIndex((names) => names.includes(layer)),
      )
      .flat(),
    `${layer} may not import from a layer above it.`,
  );
const nativeLibraries = {
  regex:
    '^(@notifee/|@sayem314/|@sentry/|@dr\\.pogodin/|@react-native-(community|async-storage|clipboard|documents)/|react-native-(compass-heading|sensors|sound|image-picker|share|keychain|haptic-feedback|maps|modal-datetime-picker|raw-bottom-sheet)$)',
  message:
    'Reach native libraries through services/device, services/storage or the map, date and sheet components.',
};

const climbing = { regex: '^(\\.\\./){3}', message: 'Import from @/ instead.' };
const inLayer = (layer) => [...above(layer), climbing];

const phoneRules = [
  ...phoneLayers
    .flat()
    .map((layer) => forbid([`${phone}/${layer}/**`], [...inLayer(layer), nativeLibraries])),
  forbid([`${phone}/services/{device,storage}/**`], inLayer('services')),
  forbid([`${phone}/components/{map,date,sheet}/**`], inLayer('components')),
  ...features.map((feature) =>
    forbid(
      [`${phone}/features/${feature}/**`],
      [
        ...inLayer('features'),
        nativeLibraries,
        ...folders(
          features.filter((other) => other !== feature).map((other) => `(features/)?${other}`),
          'No feature imports another.',
        ),
      ],
    ),
  ),
];

const server = 'apps/server/src';
const modules = ['accounts', 'moderation', 'trips', 'pitches', 'sync', 'media'];
const serverLayers = ['presentation', 'application', 'infrastructure'];

const serverRules = [
  forbid([`${server}/core/**`], folders(['modules'], 'core knows no module.')),
  ...modules.flatMap((name, position) => {
    const betweenModules = [
      ...folders(modules.slice(0, position), 'A module uses only modules after it in the list.'),
      {
        regex: `/(${modules.join('|')})/(presentation|infrastructure)/`,
        message: "Use the other module's exported services.",
      },
    ];
    return [
      forbid([`${server}/modules/${name}/**`], betweenModules),
      ...serverLayers.map((layer, depth) =>
        forbid(
          [`${server}/modules/${name}/${layer}/**`],
          [
            ...betweenModules,
            ...folders(
              serverLayers.slice(0, depth),
              `${layer} may not import from a layer above it.`,
            ),
          ],
        ),
      ),
    ];
  }),
];

const impure = {
  regex: '^(node:|react|@nestjs/|@caravan/(phone|server))',
  message: 'Shared packages have no React, Nest or I/O.',
};
const noClock = 'Take the time as an argument: rules have no clock.';

export const importRules = [
  ...phoneRules,
  ...serverRules,
  forbid(
    ['packages/schema/src/**'],
    [impure, { regex: '^@caravan/rules', message: 'rules imports schema, never the reverse.' }],
  ),
  forbid(['packages/rules/src/**'], [impure]),
  {
    files: ['packages/rules/src/**'],
    rules: {
      'no-restricted-properties': ['error', { object: 'Date', property: 'now', message: noClock }],
      'no-restricted-syntax': [
        'error',
        { selector: "NewExpression[callee.name='Date'][arguments.length=0]", message: noClock },
      ],
    },
  },
];
