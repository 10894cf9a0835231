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
/* Outside the body's flow, or React Navigation would restyle the page at every screen it opens. */
#root {
  position: fixed;
  inset: 0;
  display: flex;
  overflow: hidden;
}
body {
  margin: 0;
}
