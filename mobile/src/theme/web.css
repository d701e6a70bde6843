@font-face {
  font-family: IBMPlexSansArabic-Regular;
  src: url('../assets/fonts/IBMPlexSansArabic-Regular.ttf');
  font-display: swap;
}

@font-face {
  font-family: IBMPlexSansArabic-SemiBold;
  src: url('../assets/fonts/IBMPlexSansArabic-SemiBold.ttf');
  font-display: swap;
}

@font-face {
  font-family: IBMPlexSansArabic-Bold;
  src: url('../assets/fonts/IBMPlexSansArabic-Bold.ttf');
  font-display: swap;
}

@font-face {
  font-family: Ionicons;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
  font-display: block;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
}

#root {
  display: flex;
}

/* In the text's own colour scheme, so that it shows on any surface. */
:focus-visible {
  outline: 3px solid CanvasText;
  outline-offset: -1px;
  box-shadow: inset 0 0 0 3px Canvas;
}

/* The box around an input shows its focus. */
input:focus-visible,
textarea:focus-visible {
  outline: none;
  box-shadow: none;
}
