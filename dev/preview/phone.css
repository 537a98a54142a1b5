@import './fonts.css';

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
