@font-face {
  font-family: Barlow-Bold;
  src: url('../../assets/fonts/Barlow-Bold.ttf');
}
@font-face {
  font-family: Barlow-SemiBold;
  src: url('../../assets/fonts/Barlow-SemiBold.ttf');
}
@font-face {
  font-family: Inter-Regular;
  src: url('../../assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../../assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('../../node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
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
  background: #0a4a94;
}

/* A phone has neither a focus ring on text inputs nor scroll bars that take up width. */
input,
textarea {
  outline: none;
}
* {
  scrollbar-width: none;
}
