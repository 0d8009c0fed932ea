@import '@fontsource/noto-sans/400.css';
@import '@fontsource/noto-sans/500.css';
@import '@fontsource/noto-sans/700.css';
@import '@fontsource/noto-sans-bengali/400.css';
@import '@fontsource/noto-sans-bengali/500.css';
@import '@fontsource/noto-sans-bengali/700.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #000;
}

#root {
  display: flex;
}

/* A field draws its own edge when focused. */
input,
textarea {
  outline: none;
}

svg {
  flex-shrink: 0;
}
