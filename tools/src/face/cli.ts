import { resolve } from 'node:path';
import { buildFaceModel } from './build';
import { unscoredPhotos, writeProjection } from './fit';
import { listPhotos, processPhotos } from './photo-pool';

const USAGE = `Usage:
  npm run face:build                    build the face model
  npm run -s face:embed -- DIR          print a vector for each photo
  npm run face:fit -- DIR [--unscored]  fit the projection
DIR holds a subfolder of photos for each person.`;

async function findPhotos(typed: string) {
  // npm runs scripts from the project's root, wherever they were called.
  const folder = resolve(process.env.INIT_CWD ?? '.', typed);
  const files = await listPhotos(folder);
  if (files.length === 0) {
    throw new Error(`No JPEG, PNG or WebP photos in the subfolders of ${folder}`);
  }
  return { folder, files };
}

async function run([command, folder, flag]: string[]): Promise<void> {
  if (command === 'build') {
    console.error(`Face model ${(await buildFaceModel()).id} is ready`);
  } else if (command === 'embed' && folder) {
    const photos = await findPhotos(folder);
    const { tflite } = await buildFaceModel();
    await processPhotos(photos, tflite, (file, vector) =>
      console.log(JSON.stringify({ file, vector })),
    );
  } else if (command === 'fit' && folder && (!flag || flag === '--unscored')) {
    const photos = await findPhotos(folder);
    await writeProjection(flag ? { ...photos, files: unscoredPhotos(photos.files) } : photos);
  } else {
    throw new Error(USAGE);
  }
}

run(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
