@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

#root {
  display: flex;
  overflow: hidden;
}

* {
  scrollbar-width: none;
}

/* A browser reports no safe area, so the element that measures it gets a phone's insets. */
div[style*='safe-area-inset-top'] {
  padding-top: 44px !important;
  padding-bottom: 24px !important;
}

@media (max-height: 600px) {
  div[style*='safe-area-inset-top'] {
    padding-top: 20px !important;
    padding-bottom: 0 !important;
  }
}

/* A browser has no system text size, so text is zoomed. Icons keep their size, as on a phone. */
#root :is(div, h1, h2, input, textarea)[dir='auto']:not([style*='MaterialDesignIcons']) {
  zoom: var(--text-scale, 1);
}

/* Text in bars and charts has a lower limit on a phone. */
#root :is([role='tablist'], [role='radiogroup'], [role='img'], [role='banner']) {
  --text-scale: min(var(--phone-text-scale, 1), 1.2);
}

#root {
  --text-scale: var(--phone-text-scale, 1);
}
