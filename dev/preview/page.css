@font-face {
  font-family: Inter-SemiBold;
  src: url(../../src/shared/assets/fonts/Inter-SemiBold.ttf);
}
@font-face {
  font-family: Inter-Bold;
  src: url(../../src/shared/assets/fonts/Inter-Bold.ttf);
}
@font-face {
  font-family: Inter-ExtraBold;
  src: url(../../src/shared/assets/fonts/Inter-ExtraBold.ttf);
}
@font-face {
  font-family: JetBrainsMono-Medium;
  src: url(../../src/shared/assets/fonts/JetBrainsMono-Medium.ttf);
}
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
body {
  background: black;
  overflow: hidden;
}
#root {
  display: flex;
}

/* A phone draws neither focus rings nor permanent scroll bars, and never emboldens a font. */
* {
  outline: none;
  scrollbar-width: none;
  font-synthesis: none;
}
