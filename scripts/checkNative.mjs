/** Runs the steps of a release build that need neither Xcode nor the Android SDK. */
import { execFileSync } from 'node:child_process';
import {
  existsSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  statSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PLATFORMS = ['android', 'ios'];
const MAX_BYTECODE_BYTES = { android: 5_500_000, ios: Infinity };
const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const readJson = filePath => JSON.parse(readFileSync(filePath, 'utf8'));

function runReactNative(command, options = {}) {
  const flags = Object.entries(options).map(
    ([name, value]) => `--${name}=${value}`,
  );
  return execFileSync(
    process.execPath,
    ['node_modules/react-native/cli.js', command, ...flags],
    {
      encoding: 'utf8',
      stdio: 'pipe',
    },
  );
}

function checkAutolinking() {
  const { dependencies } = JSON.parse(runReactNative('config'));
  const nativePackageNames = Object.keys(
    readJson('package.json').dependencies,
  ).filter(name => existsSync(path.join('node_modules', name, 'android')));

  for (const platform of PLATFORMS) {
    const unlinkedNames = nativePackageNames.filter(
      name => !dependencies[name]?.platforms[platform],
    );
    if (unlinkedNames.length > 0) {
      throw new Error(
        `Not autolinked on ${platform}: ${unlinkedNames.join(', ')}`,
      );
    }
  }
  console.log(`autolinking: ${nativePackageNames.length} native packages`);
}

function checkCodegen(outputDirectory) {
  runReactNative('codegen', { platform: 'all', outputPath: outputDirectory });

  const { name } = readJson('package.json').codegenConfig;
  const expectedPaths = [
    `android/app/build/generated/source/codegen/jni/${name}.h`,
    `build/generated/ios/ReactCodegen/${name}/${name}.h`,
  ];
  for (const expectedPath of expectedPaths) {
    if (!existsSync(path.join(outputDirectory, expectedPath))) {
      throw new Error(`Codegen did not write ${expectedPath}`);
    }
  }
  console.log(`codegen: ${name}`);
}

function checkBundleSources(platform, sourceMapPath) {
  const devDirectory = path.resolve('dev') + path.sep;
  const devSources = readJson(sourceMapPath).sources.filter(source =>
    path.resolve(source).startsWith(devDirectory),
  );
  if (devSources.length > 0) {
    throw new Error(
      `The ${platform} bundle contains modules from dev/: ${devSources.join(', ')}`,
    );
  }
}

function checkBytecode(platform, bundlePath) {
  const hermescPath = path.resolve(
    'node_modules/hermes-compiler/hermesc',
    HERMESC_PATHS[process.platform],
  );
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(hermescPath, [
    // The release flags of React Native's Gradle plugin. Debug information goes to the source map.
    '-O',
    '-output-source-map',
    '-w',
    '-emit-binary',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);

  const byteCount = statSync(bytecodePath).size;
  if (byteCount > MAX_BYTECODE_BYTES[platform]) {
    throw new Error(
      `The ${platform} bytecode must be at most ${MAX_BYTECODE_BYTES[platform]} bytes, received ${byteCount}`,
    );
  }
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB of bytecode`);
}

function checkReleaseBundle(platform, outputDirectory) {
  const bundlePath = path.join(outputDirectory, `${platform}.bundle`);
  const sourceMapPath = `${bundlePath}.map`;
  runReactNative('bundle', {
    platform,
    dev: false,
    // Gradle and Xcode also skip minification when Hermes compiles the bundle.
    minify: false,
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': sourceMapPath,
  });
  checkBundleSources(platform, sourceMapPath);
  checkBytecode(platform, bundlePath);
}

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'inrush-native-'));

try {
  checkAutolinking();
  checkCodegen(temporaryDirectory);
  for (const platform of PLATFORMS) {
    checkReleaseBundle(platform, temporaryDirectory);
  }
} finally {
  rmSync(temporaryDirectory, { recursive: true, force: true });
}
