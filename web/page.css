:root {
  color-scheme: light dark;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  font-family: system-ui, sans-serif;
}

#root {
  display: flex;
}

/* Drawn inside, where a card's rounded clipping cannot hide it. */
[tabindex]:focus-visible {
  outline-offset: -2px;
}
