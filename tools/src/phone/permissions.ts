import { LANGUAGES } from '@school-safety/core/common';
import { ANDROID_MAIN, APP, IOS_SOURCES, read } from './paths';
import { appSources, infoPlist } from './projects';

export interface Declarations {
  manifest: string;
  podfile: string;
  info: string;
}

type Needs = Partial<Record<keyof Declarations, string[]>>;

const permission = (name: string) => `"android.permission.${name}" />`;

/** What each call in the app's source needs declared. */
const NEEDS: Record<string, Needs> = {
  'IOS.CAMERA': { podfile: ['Camera'], info: ['NSCameraUsageDescription'] },
  'IOS.LOCATION_WHEN_IN_USE': {
    podfile: ['LocationWhenInUse'],
    info: ['NSLocationWhenInUseUsageDescription'],
  },
  'requestNotifications(': {
    manifest: [permission('POST_NOTIFICATIONS')],
    podfile: ['Notifications'],
  },
  'Geolocation.watchPosition(': { info: ['"UIBackgroundModes":["location"]'] },
  'openPicker(': { info: ['NSPhotoLibraryUsageDescription'] },
  'Vibration.': { manifest: [permission('VIBRATE')] },
  FOREGROUND_SERVICE_TYPE_LOCATION: {
    manifest: [
      ...['FOREGROUND_SERVICE', 'FOREGROUND_SERVICE_LOCATION', 'WAKE_LOCK'].map(permission),
      'foregroundServiceType="location"',
    ],
  },
  '`sms:': { manifest: ['scheme="sms"'], info: ['"sms"'] },
  '`tel:': { manifest: ['scheme="tel"'], info: ['"tel"'] },
  '`geo:': { manifest: ['scheme="geo"'] },
};

export function undeclared(source: string, declarations: Declarations): string[] {
  const needs = new Map(Object.entries(NEEDS).filter(([call]) => source.includes(call)));
  const faults = [];
  for (const [call, platform, name = ''] of source.matchAll(/\b(ANDROID|IOS)\.([A-Z_]+)/g)) {
    if (platform === 'ANDROID') needs.set(call, { manifest: [permission(name)] });
    else if (!needs.has(call)) faults.push(`Add what ${call} needs to this check`);
  }
  for (const [call, need] of needs) {
    for (const file of ['manifest', 'podfile', 'info'] as const) {
      const missing = need[file]?.filter(text => !declarations[file].includes(text)) ?? [];
      faults.push(...missing.map(text => `${call} needs ${text} in the ${file}`));
    }
  }
  return faults;
}

export function checkPermissions(): string[] {
  const info = infoPlist();
  const { strings } = JSON.parse(read(IOS_SOURCES, 'InfoPlist.xcstrings'));
  const reasons = Object.keys(info).filter(key => key.endsWith('UsageDescription'));
  return [
    ...undeclared(appSources(), {
      manifest: read(ANDROID_MAIN, 'AndroidManifest.xml'),
      podfile: /^setup_permissions.*/m.exec(read(APP, 'ios/Podfile'))?.[0] ?? '',
      info: JSON.stringify(info),
    }),
    ...reasons.flatMap(key =>
      LANGUAGES.filter(language => !strings[key]?.localizations[language]).map(
        language => `${key} has no text in ${language}`,
      ),
    ),
  ];
}
