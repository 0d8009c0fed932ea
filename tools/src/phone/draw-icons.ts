// Draws the app's logo into every icon and launch image: npm run draw:icons
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { ANDROID_MAIN, APP, IOS_SOURCES, read } from './paths';

const GREEN = '#62C268';
const { shield, child } = JSON.parse(read(APP, 'src/constants/logo.json'));

const svg = (side: number, margin = 0) =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="${side}" height="${side}" ` +
  `viewBox="${-margin} ${-margin} ${64 + 2 * margin} ${64 + 2 * margin}">` +
  `<path d="${shield}" fill="${GREEN}"/><path d="${child}"/></svg>\n`;

writeFileSync(join(APP, 'preview/icon.svg'), svg(64));
writeFileSync(join(IOS_SOURCES, 'Images.xcassets/Logo.imageset/logo.svg'), svg(144));

// The App Store refuses an icon with an alpha channel.
await sharp(Buffer.from(svg(1024, 9)))
  .flatten({ background: 'black' })
  .png({ compressionLevel: 9 })
  .toFile(join(IOS_SOURCES, 'Images.xcassets/AppIcon.appiconset/icon.png'));

// Android's launcher icon and splash are insets of this one.
writeFileSync(
  join(ANDROID_MAIN, 'res/drawable/ic_notification.xml'),
  `<!-- The child is cut out of the shield, since the status bar draws only an icon's outline. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="64"
    android:viewportHeight="64">
    <path
        android:fillColor="${GREEN}"
        android:fillType="evenOdd"
        android:pathData="${shield}${child}" />
</vector>
`,
);
