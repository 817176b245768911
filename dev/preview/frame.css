@font-face {
  font-family: Figtree-Regular;
  src: url(../../src/mobile/assets/fonts/Figtree-Regular.ttf);
}
@font-face {
  font-family: Figtree-Medium;
  src: url(../../src/mobile/assets/fonts/Figtree-Medium.ttf);
}
@font-face {
  font-family: Figtree-SemiBold;
  src: url(../../src/mobile/assets/fonts/Figtree-SemiBold.ttf);
}
@font-face {
  font-family: Figtree-Bold;
  src: url(../../src/mobile/assets/fonts/Figtree-Bold.ttf);
}
@font-face {
  font-family: Lucide;
  src: url(../../node_modules/@react-native-vector-icons/lucide/fonts/Lucide.ttf);
}

:root {
  color-scheme: light dark;
  --desk: light-dark(#d9dbe7, #07090f);
  --canvas: light-dark(#ffffff, #0f121c);
  --panel: light-dark(#f5f6fa, #191d2b);
  --raised: light-dark(#ffffff, #2c3245);
  --line: light-dark(#e2e5ee, #2c3245);
  --ink: light-dark(#151a2d, #eef0f7);
  --ink-soft: light-dark(#565e76, #a3aac0);
  --brand: light-dark(#4350d8, #a0a9ff);
  --brand-tint: light-dark(#e9ebfe, #1e2347);
  --frame-height: min(844px, 100dvh - 32px);
  --frame-top: calc((100dvh - var(--frame-height)) / 2);
}

body {
  margin: 0;
  background: var(--canvas);
  color: var(--ink);
  font:
    14px/20px Figtree-Regular,
    sans-serif;
}

:focus-visible:where(:not(input, textarea)) {
  outline: 2px solid var(--brand);
  outline-offset: -2px;
}

/* The renderer mounts sheets on the body, so they get the same frame as the app. */
#root,
body > div:has([aria-modal]) {
  position: fixed;
  inset: 0;
  display: flex;
  contain: strict;
}

/* As on a phone, a covered screen keeps its layout, so its lists keep their place. */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

.notice {
  margin: auto;
  padding: 32px;
  text-align: center;
}

@media (width >= 820px) {
  body {
    background: var(--desk);
  }

  #root,
  body > div:has([aria-modal]) {
    inset: var(--frame-top) auto auto calc(50% - 385px);
    width: 390px;
    height: var(--frame-height);
    border-radius: 28px;
  }

  #root {
    background: var(--canvas);
    box-shadow:
      0 0 0 1px var(--line),
      0 16px 48px rgb(15 18 28 / 0.18);
  }
}
