@layer plain {
  [data-touchable] {
    color: inherit;
    font: inherit;
    text-align: start;
    touch-action: manipulation;
    -webkit-tap-highlight-color: transparent;
  }
}

[data-touchable]:not(:disabled) {
  cursor: pointer;
}

/* Drawn inside, where a card's rounded clipping cannot hide it. */
[data-touchable]:focus-visible {
  outline-offset: -2px;
}

@media (hover: hover) {
  [data-touchable]:not(:disabled):hover {
    background-image: linear-gradient(rgb(110 128 160 / 0.14) 0 0);
  }
}

[data-touchable]:not(:disabled):active {
  background-image: linear-gradient(rgb(110 128 160 / 0.28) 0 0);
}
