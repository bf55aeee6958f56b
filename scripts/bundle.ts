// Builds the release JavaScript of both platforms into build/<platform>/ as Hermes bytecode.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { findDevelopmentSources } from './developmentSources';

const PROJECT_ROOT = path.resolve(__dirname, '..');
const HERMESC_PATH_BY_HOST: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function resolvePackageFile(packageName: string, relativePath: string): string {
  return path.join(path.dirname(require.resolve(`${packageName}/package.json`)), relativePath);
}

function getHermescPath(): string {
  const relativePath = HERMESC_PATH_BY_HOST[process.platform];
  if (!relativePath) {
    throw new Error(`hermes-compiler has no binary for process.platform "${process.platform}".`);
  }
  return resolvePackageFile('hermes-compiler', `hermesc/${relativePath}`);
}

function runCommand(executable: string, commandArguments: string[]): void {
  execFileSync(executable, commandArguments, { cwd: PROJECT_ROOT, stdio: 'inherit' });
}

function assertNoDevelopmentSources(sourceMapPath: string): void {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  const developmentSources = findDevelopmentSources(sources, PROJECT_ROOT);
  if (developmentSources.length > 0) {
    throw new Error(`${sourceMapPath} lists development code: ${developmentSources.join(', ')}`);
  }
}

function buildBundle(platform: 'ios' | 'android'): void {
  const outputDirectory = path.join(PROJECT_ROOT, 'build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  runCommand(process.execPath, [
    resolvePackageFile('react-native', 'cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // The native builds also leave minification to hermesc.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);
  assertNoDevelopmentSources(sourceMapPath);
  // -w hides the warnings about globals that React Native defines at run time.
  runCommand(getHermescPath(), ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath]);

  const megabyteCount = statSync(bytecodePath).size / 1e6;
  console.log(`${path.relative(PROJECT_ROOT, bytecodePath)}: ${megabyteCount.toFixed(2)} MB`);
}

buildBundle('ios');
buildBundle('android');
