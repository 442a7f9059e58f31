@font-face {
  font-family: 'Montserrat-Medium';
  font-weight: 100 900;
  src: url('../../src/assets/fonts/Montserrat-Medium.ttf');
}

@font-face {
  font-family: 'Montserrat-SemiBold';
  font-weight: 100 900;
  src: url('../../src/assets/fonts/Montserrat-SemiBold.ttf');
}

@font-face {
  font-family: 'Montserrat-Bold';
  font-weight: 100 900;
  src: url('../../src/assets/fonts/Montserrat-Bold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

body {
  background: #0a0b16;
}

#root {
  display: flex;
  flex-direction: column;
  margin: 0 auto;
  max-width: 430px;
}

/* Phones draw neither scrollbars at rest nor focus rings on text fields. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}
