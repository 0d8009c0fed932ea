// `npm run face:build` writes these files, so they may be missing when types are checked.
declare module '*/face-model/manifest.json' {
  export const id: string;
}

/** Metro's handle for a bundled asset. */
declare module '*.tflite' {
  const asset: number;
  export default asset;
}

/** The address at which the preview serves a file. */
declare module '*?url' {
  const url: string;
  export default url;
}
