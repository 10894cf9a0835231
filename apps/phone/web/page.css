@font-face {
  font-family: Inter-Regular;
  src: url('../assets/fonts/Inter-Regular.ttf');
  font-display: swap;
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../assets/fonts/Inter-SemiBold.ttf');
  font-display: swap;
}
@font-face {
  font-family: Inter-ExtraBold;
  src: url('../assets/fonts/Inter-ExtraBold.ttf');
  font-display: swap;
}
html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
#root {
  display: flex;
}
/* React Navigation only puts a tab that was left behind the others, where the keyboard still reaches it. */
[style*='z-index: -1'] > [aria-hidden='true'] {
  visibility: hidden;
  /* Unlike display: none, this keeps its layout, so that coming back costs little. */
  content-visibility: hidden;
}
