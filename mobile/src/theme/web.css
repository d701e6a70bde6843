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

/* Grows with its text, as on a phone. */
textarea {
  field-sizing: content;
}

/* Two-toned to show on any fill, and inset so that no scrolling list clips it. */
:focus-visible {
  outline: 3px solid CanvasText;
  outline-offset: -3px;
  box-shadow: inset 0 0 0 5px Canvas;
}

/* The box around an input shows its focus. */
input:focus-visible,
textarea:focus-visible {
  outline: none;
  box-shadow: none;
}
