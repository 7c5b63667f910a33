@font-face {
  font-family: Inter-Regular;
  src: url('../../assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-Medium;
  src: url('../../assets/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../../assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('../../assets/fonts/Inter-Bold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: black;
  color-scheme: dark;
}

#root {
  display: flex;
}

* {
  scrollbar-width: none;
}

/* A phone draws no focus ring; each field shows its own focus border. */
input,
textarea {
  outline: none;
}

[data-scaled-text] {
  font-size: calc(
    var(--font-size) * var(--text-scale) * var(--fitted-scale, 1)
  ) !important;
  line-height: var(--line-height) !important;
}

.phone-frame {
  width: 390px;
  height: min(844px, 96vh);
  margin: auto;
  border: 1px solid dimgray;
  border-radius: 28px;
}

.web-page {
  flex: 1;
  width: 100%;
  border: 0;
}
