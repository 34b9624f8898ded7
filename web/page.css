@font-face {
  font-family: Inter-Regular;
  src: url('../assets/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: Inter-Medium;
  src: url('../assets/fonts/Inter-Medium.ttf');
}

@font-face {
  font-family: Inter-SemiBold;
  src: url('../assets/fonts/Inter-SemiBold.ttf');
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

#open-elsewhere {
  margin: auto;
  padding: 24px;
  font-family: Inter-Regular, sans-serif;
  text-align: center;
}

#open-elsewhere h1 {
  font:
    1.375rem Inter-SemiBold,
    sans-serif;
}

/* A select is transparent over its field, and its menu would be too. */
option {
  background: Canvas;
}
