// All that can be checked of the phone builds without Apple's and Google's toolchains.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { repositoryRoot } from './shell.mjs';

const phone = join(repositoryRoot, 'apps/phone');
const modules = join(phone, 'node_modules');
const scratch = mkdtempSync(join(tmpdir(), 'caravan-native-'));
process.on('exit', () => rmSync(scratch, { recursive: true, force: true }));

/** @type {(program: string, ...args: string[]) => string} */
const run = (program, ...args) =>
  execFileSync(program, args, {
    cwd: phone,
    encoding: 'utf8',
    maxBuffer: 2 ** 26,
    env: { ...process.env, CARAVAN_SERVER_URL: 'https://caravan.example' },
  });
/** @type {(...args: string[]) => string} */
const reactNative = (...args) =>
  run(process.execPath, join(modules, 'react-native/cli.js'), ...args);
/** @param {string} folder */
const manifestOf = (folder) => JSON.parse(readFileSync(join(folder, 'package.json'), 'utf8'));

const libraries = Object.keys(manifestOf(phone).dependencies).filter((name) =>
  existsSync(join(modules, name, 'android')),
);
const { project, dependencies: linked } = JSON.parse(reactNative('config'));
const hermesHost = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';

assert.equal(project.android.packageName, 'app.caravanload');
assert.match(project.ios.xcodeProject.name, /^CaravanLoad\./);

/** iOS ends an app that makes such a call without its text, and the App Store looks for the calls. */
const usageTexts = {
  requestWhenInUseAuthorization: 'NSLocationWhenInUseUsageDescription',
  requestAlwaysAuthorization: 'NSLocationAlwaysAndWhenInUseUsageDescription',
  AVCaptureDevice: 'NSCameraUsageDescription',
  PHPhotoLibrary: 'NSPhotoLibraryUsageDescription',
  UIImageWriteToSavedPhotosAlbum: 'NSPhotoLibraryAddUsageDescription',
  CMMotionManager: 'NSMotionUsageDescription',
  requestRecordPermission: 'NSMicrophoneUsageDescription',
  CBCentralManager: 'NSBluetoothAlwaysUsageDescription',
  CNContactStore: 'NSContactsUsageDescription',
  EKEventStore: 'NSCalendarsUsageDescription',
};
/** @param {string} file */
const iosFile = (file) => readFileSync(join(phone, 'ios/CaravanLoad', file), 'utf8');
const [plist, germanTexts] = [iosFile('Info.plist'), iosFile('de.lproj/InfoPlist.strings')];

for (const name of libraries) {
  const source = readdirSync(join(modules, name), { recursive: true, encoding: 'utf8' })
    .filter((file) => /^(ios|apple)\/.*\.(mm?|swift)$/.test(file))
    .map((file) => readFileSync(join(modules, name, file), 'utf8'))
    .join('\n');
  for (const [call, key] of Object.entries(usageTexts))
    assert.ok(
      !source.includes(call) || (plist.includes(`<key>${key}</key>`) && germanTexts.includes(key)),
      `${name} uses ${call}, so Info.plist and its German strings need ${key}`,
    );
}

const sceneDelegate = /UISceneDelegateClassName<\/key>\s*<string>.*\.(\w+)</.exec(plist)?.[1];
assert.ok(
  iosFile('AppDelegate.swift').includes(`class ${sceneDelegate}:`),
  'Info.plist names no scene delegate that exists, so the app would stop at launch',
);

for (const platform of ['android', 'ios']) {
  assert.deepEqual(
    libraries.filter((name) => !linked[name]?.platforms[platform]),
    [],
    `not autolinked on ${platform}`,
  );

  const generated = join(scratch, `codegen-${platform}`);
  run(
    process.execPath,
    join(modules, 'react-native/scripts/generate-codegen-artifacts.js'),
    '-p',
    phone,
    '-t',
    platform,
    '-o',
    generated,
  );
  const files = readdirSync(generated, { recursive: true }).join('\n');
  const specs = libraries
    .map((name) => manifestOf(join(modules, name)).codegenConfig)
    .filter((codegen) => codegen && !codegen.includesGeneratedCode)
    .map((codegen) => codegen.name);
  assert.deepEqual(
    specs.filter((name) => !files.includes(name)),
    [],
    `no generated code on ${platform}`,
  );

  const bundle = join(scratch, `${platform}.js`);
  reactNative(
    'bundle',
    '--platform',
    platform,
    '--dev',
    'false',
    '--minify',
    'false',
    '--entry-file',
    'index.js',
    '--bundle-output',
    bundle,
  );
  const code = readFileSync(bundle, 'utf8');
  assert.ok(code.includes('https://caravan.example'), 'the server address is not in the bundle');
  // A browser would run such a function, but a phone's UI thread throws.
  assert.equal(
    /__closure\s*=[^;]*\b_temp\d*\b/.exec(code)?.[0],
    undefined,
    'React Compiler lifted a callback out of a worklet; make it a worklet at the top of its file',
  );
  run(
    join(modules, 'hermes-compiler/hermesc', hermesHost, 'hermesc'),
    '-O',
    '-w',
    '-emit-binary',
    '-out',
    `${bundle}.hbc`,
    bundle,
  );

  const megabytes = (statSync(`${bundle}.hbc`).size / 1e6).toFixed(1);
  console.log(
    `${platform}: ${libraries.length} libraries linked, ${specs.length} specs generated, ${megabytes} MB of Hermes bytecode`,
  );
}
