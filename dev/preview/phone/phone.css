html,
body,
#root,
#storybook-root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  -webkit-font-smoothing: antialiased;
}

#root,
#storybook-root {
  display: flex;
  flex-direction: column;
  /* Unlike `hidden`, `clip` keeps focus from scrolling to a closed sheet. */
  overflow: clip;
}

/* A phone's scroll indicators take no space. */
* {
  scrollbar-width: none;
}

/* FlashList measures 0 px rows under `display: none` and then mounts all of them. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* react-native-safe-area-context reads the insets from this element's padding. */
.framed [style*='safe-area-inset-top'] {
  padding-top: 48px !important;
  padding-bottom: 28px !important;
}
