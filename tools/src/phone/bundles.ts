import { mkdirSync, readFileSync } from 'node:fs';
import { SourceMap } from 'node:module';
import { join, relative } from 'node:path';
import { missingApis } from './hermes-apis';
import { APP, filesUnder, read, ROOT } from './paths';
import { hermesTool, reactNative, run } from './run';

export type Platform = 'android' | 'ios';

const BROWSER_ONLY =
  /\.web\.\w+$|\.wasm$|face-wasm|node_modules\/(@litertjs|react-native-web|react-dom|jsqr)\//;

/** Makes the release bundle as Gradle and Xcode do, and gives its faults. */
export async function checkBundle(platform: Platform, scratch: string): Promise<string[]> {
  const folder = join(scratch, platform);
  const [script, assets] = [join(folder, 'index.js'), join(folder, 'assets')];
  mkdirSync(assets, { recursive: true });
  await reactNative(
    ...['bundle', '--platform', platform, '--entry-file', 'index.js'],
    ...['--dev', 'false', '--minify', 'false', '--assets-dest', assets],
    ...['--bundle-output', script, '--sourcemap-output', `${script}.map`],
  );
  const compiler = hermesTool('hermes-compiler/hermesc', 'hermesc');
  await run(compiler, '-emit-binary', '-O', '-w', '-out', `${script}.hbc`, script);

  const map = new SourceMap(JSON.parse(read(`${script}.map`)));
  const sourceAt = (line: number, column: number) => {
    const entry = map.findEntry(line, column);
    return 'originalSource' in entry ? relative(ROOT, entry.originalSource) : 'the bundle';
  };
  const models = filesUnder(assets).filter(file => file.endsWith('.tflite'));
  const model = readFileSync(join(APP, 'face-model/vector.tflite'));
  const holdsOnlyModel = models.length === 1 && models.every(f => readFileSync(f).equals(model));

  return [
    ...(holdsOnlyModel ? [] : [`Expected the face model alone, found [${models.join(', ')}]`]),
    ...[...map.payload.sources, ...filesUnder(assets)]
      .filter(file => BROWSER_ONLY.test(file))
      .map(file => `${relative(ROOT, file)} is for the browser`),
    ...missingApis(read(script), sourceAt),
  ];
}
