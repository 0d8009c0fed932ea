import { expect, it } from 'vitest';
import { missingApis } from './hermes-apis';
import { undeclared } from './permissions';

it('names a permission that is asked for and not declared', () => {
  const source = 'request([ANDROID.CAMERA, ANDROID.READ_SMS, IOS.CAMERA, IOS.CONTACTS])';
  const manifest = '<uses-permission android:name="android.permission.CAMERA" />';
  expect(undeclared(source, { manifest, podfile: 'Camera', info: '' })).toEqual([
    'Add what IOS.CONTACTS needs to this check',
    'IOS.CAMERA needs NSCameraUsageDescription in the info',
    'ANDROID.READ_SMS needs "android.permission.READ_SMS" /> in the manifest',
  ]);
});

it('finds an API that a phone lacks, but not in a comment or a use known to be harmless', () => {
  const bundle = ['// rows.toSorted()', 'rows.toSorted()', 'new URL(a)', 'new URL(b)'].join('\n');
  const files = ['a.ts', 'b.ts', 'node_modules/zod/url.js', 'node_modules/other/url.js'];
  expect(missingApis(bundle, line => files[line])).toEqual([
    'b.ts uses .toSorted, which a phone lacks',
    'node_modules/other/url.js uses new URL, which a phone lacks',
  ]);
});
