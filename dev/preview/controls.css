:root {
  color-scheme: light dark;
}
body {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 40px;
  min-height: 100vh;
  margin: 0;
  background: light-dark(#dde2eb, #05080d);
  font:
    14px system-ui,
    sans-serif;
}
#phone {
  width: 390px;
  height: min(844px, 100vh);
  border: 0;
  border-radius: 36px;
  box-shadow:
    0 12px 40px #0004,
    0 0 0 1px #8884;
}
#controls,
#notification-list {
  display: grid;
  gap: 10px;
  width: 260px;
}
#notification-list:empty::after {
  content: 'None. Send one with npm run dev:event.';
}
h1,
h2 {
  margin: 8px 0 0;
  font-size: 16px;
}
button {
  padding: 8px;
}

@media (max-width: 500px) {
  #phone {
    width: 100vw;
    height: 100vh;
    border-radius: 0;
  }
}
