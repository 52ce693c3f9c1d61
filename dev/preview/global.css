@tailwind base;
@tailwind components;
@tailwind utilities;

:root {
  --status-bar-height: 28px;
  --navigation-bar-height: 16px;
  color-scheme: light dark;
}

/* Android's system fonts. react-native-web marks text with `dir`; icons keep their inline font family. */
body,
body [dir],
body input,
body textarea {
  font-family:
    Roboto, 'Noto Sans Devanagari', 'Noto Sans Kannada', 'Noto Sans Tamil', 'Noto Sans Telugu', system-ui,
    sans-serif;
}

/* A phone has no focus ring on a text field or a backdrop, and its scroll bars take no width. */
input,
textarea,
[tabindex='-1'] {
  outline: none;
}

* {
  scrollbar-width: none;
}

/* SafeAreaProvider measures an element padded with env(safe-area-inset-*), which is 0 on a desktop. */
body > div[style*='safe-area-inset'] {
  padding-top: var(--status-bar-height) !important;
  padding-bottom: var(--navigation-bar-height) !important;
}
