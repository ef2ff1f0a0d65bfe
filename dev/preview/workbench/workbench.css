body {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 32px;
  margin: 0;
  padding: 24px;
  background: #eef1f8;
  color: #00103d;
  font:
    14px/1.4 system-ui,
    sans-serif;
}

iframe {
  position: sticky;
  top: 24px;
  width: 360px;
  height: 740px;
  border: 10px solid #11151f;
  border-radius: 32px;
  background: #002682;
}

aside {
  flex: 1 1 320px;
  max-width: 560px;
  padding: 0 16px 16px;
}

h1 {
  margin: 0;
  font-size: 22px;
}

h2,
legend {
  margin: 0;
  padding: 12px 0 4px;
  font-size: 14px;
  font-weight: 700;
}

fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin: 0;
  padding: 0;
  border: 0;
}

label,
button,
pre {
  padding: 6px 10px;
  border: 1px solid #c5cce0;
  border-radius: 8px;
  background: #fff;
  color: inherit;
  font: inherit;
}

label,
button {
  cursor: pointer;
}

label:has(:checked),
button:active {
  border-color: #002682;
  background: #d6e3ff;
}

pre {
  white-space: pre-wrap;
}

small {
  color: #424c6b;
}

@media (max-width: 760px) {
  body {
    padding: 0;
  }

  iframe {
    position: static;
    width: 100vw;
    height: 100dvh;
    border: 0;
    border-radius: 0;
  }
}
