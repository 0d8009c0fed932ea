import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import { basename, dirname, join, parse, relative, resolve } from 'node:path';
import { XMLValidator } from 'fast-xml-parser';
import plist from 'plist';
import { ANDROID_MAIN, APP, filesUnder, IOS_SOURCES, MODULES, read } from './paths';

const captures = (text: string, pattern: RegExp) =>
  [...text.matchAll(pattern)].map(match => match[1] ?? '');

const absent = (files: string[]) =>
  files.filter(file => !existsSync(file)).map(file => `${relative(APP, file)} does not exist`);

const malformed = (folder: string) =>
  filesUnder(folder)
    .filter(file => /\.(xml|plist|storyboard|xcprivacy|svg)$/.test(file))
    .filter(file => XMLValidator.validate(read(file)) !== true)
    .map(file => `${relative(APP, file)} is not well-formed XML`);

export const infoPlist = () => plist.parse(read(IOS_SOURCES, 'Info.plist')) as plist.PlistObject;

export const appSources = (): string =>
  filesUnder(join(APP, 'src'))
    .filter(file => /\.tsx?$/.test(file) && !/\.(test|web)\./.test(file))
    .map(file => read(file))
    .join('\n');

export function checkAndroidProject(): string[] {
  const gradle = read(APP, 'android/app/build.gradle');
  const fonts = captures(gradle, /"(\d00[A-Z]\w+)"/g);
  const files = filesUnder(ANDROID_MAIN).filter(file => /\.(xml|kt)$/.test(file));
  const texts = files.map(file => read(file)).join('\n');
  const all = (text: string, pattern: RegExp) =>
    [...text.matchAll(pattern)].map(([, type, name]) => `${type}/${name}`);

  const defined = new Set([
    ...files.map(file => `${basename(dirname(file)).split('-')[0]}/${parse(file).name}`),
    ...all(texts, /<(string|style|color) name="(\w+)"/g),
    ...fonts.map(weight => `font/noto_sans_${weight.slice(0, 3)}`),
  ]);
  const used = [
    ...all(texts, /["'>]@(\w+)\/(\w+)/g),
    ...all(texts, /\bR\.(\w+)\.(\w+)/g),
    ...captures(appSources(), /smallIcon: '(\w+)'/g).map(name => `drawable/${name}`),
  ];
  return [
    ...malformed(ANDROID_MAIN),
    // AppCompat brings those that begin with abc_.
    ...used.filter(id => !defined.has(id) && !id.includes('/abc_')).map(id => `No resource ${id}`),
    ...absent([
      ...captures(gradle, /"\$nodeModules\/([^"$%]+)["%]/g).map(path => join(MODULES, path)),
      ...captures(gradle, /file(?:Tree)?\("(\.[^"]+)"/g).map(p => resolve(APP, 'android/app', p)),
      ...captures(read(APP, 'android/settings.gradle'), /includeBuild\(['"](.+?)['"]/g).map(path =>
        resolve(APP, 'android', path),
      ),
      ...fonts.map(w => join(MODULES, `@expo-google-fonts/noto-sans/${w}/NotoSans_${w}.ttf`)),
      ...captures(texts, /android:name="\.(\w+)"/g).map(name =>
        join(ANDROID_MAIN, `java/org/schoolsafety/app/${name}.kt`),
      ),
    ]),
  ];
}

interface XcodeFile {
  path?: string;
  sourceTree?: string;
}

export function checkIosProject(): string[] {
  const projectFile = join(APP, 'ios/SchoolSafety.xcodeproj/project.pbxproj');
  const project = createRequire(import.meta.url)('xcode')
    .project(projectFile)
    .parseSync();
  const references = Object.values<XcodeFile>(project.pbxFileReferenceSection())
    .filter(file => file.sourceTree === '"<group>"')
    .map(file => file.path?.replaceAll('"', '') ?? '')
    // CocoaPods writes these.
    .filter(path => !path.startsWith('Target Support Files'));
  const copied: { comment: string }[] = project.pbxResourcesBuildPhaseObj().files;
  const { UIAppFonts, UILaunchStoryboardName } = infoPlist();
  const needed = [...(UIAppFonts as string[]), `${UILaunchStoryboardName}.storyboard`];
  const text = read(projectFile);
  const objects = new Set(captures(text, /^\t\t([0-9A-F]{24})\b.*= \{/gm));

  return [
    ...malformed(IOS_SOURCES),
    ...captures(text, /\b([0-9A-F]{24})\b/g)
      .filter(id => !objects.has(id))
      .map(id => `The Xcode project has no object ${id}`),
    ...needed
      .filter(name => !copied.some(({ comment }) => comment === `${name} in Resources`))
      .map(name => `${name} is not copied into the app`),
    ...absent([
      ...references.map(path => resolve(APP, 'ios', path)),
      ...captures(read(APP, 'ios/Podfile'), /node_require\('(.+)'\)/g).map(p => join(MODULES, p)),
      ...filesUnder(join(IOS_SOURCES, 'Images.xcassets'))
        .filter(file => file.endsWith('.json'))
        .flatMap(file =>
          (JSON.parse(read(file)).images ?? []).map((image: { filename: string }) =>
            join(dirname(file), image.filename),
          ),
        ),
    ]),
  ];
}
