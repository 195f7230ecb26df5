html {
  height: 100%;
  overflow: hidden;
  color-scheme: light dark;
}

/* The body is the phone's screen: it contains the modals that are added to it. */
body {
  height: 100%;
  margin: 0;
  contain: strict;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
  flex-direction: column;
  height: 100%;
}

/* As on a phone, a hidden screen, tab or layer keeps its size, and is neither painted nor reached by the keyboard. */
#root [aria-hidden='true'][style*='display: none'],
#root [style*='z-index: -1']:has(> [aria-hidden='true']),
#root [aria-hidden='true'][data-testid='layer'] {
  display: flex !important;
  content-visibility: hidden;
  /* Clipped in place of "none", which would restyle each element inside. */
  pointer-events: auto !important;
  clip-path: inset(50%);
}

.day-picker {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 16px 8px;
  width: 240px;
  margin: auto;
  padding: 24px;
  border-radius: 20px;
  background: light-dark(#fff, #1e1e1e);
  box-shadow: 0 0 0 100vmax #0008;
  font:
    600 16px system-ui,
    sans-serif;
}

.day-picker label {
  display: grid;
  grid-column: 1 / -1;
  gap: 8px;
}

.day-picker :is(input, button) {
  height: 48px;
  padding: 0 12px;
  border: 1px solid #767676;
  border-radius: 12px;
  background: none;
  font: inherit;
}

.day-picker [type='submit'] {
  border: 0;
  background: CanvasText;
  color: Canvas;
}

.clock-control {
  display: none;
}

@media (min-width: 860px) and (min-height: 500px) and (not (pointer: coarse)) {
  html {
    --screen-height: min(844px, 100vh - 56px);
    width: 390px;
    height: var(--screen-height);
    margin: calc((100vh - var(--screen-height)) / 2) auto 0;
    background: light-dark(#f3f1e7, #232320);
  }

  body {
    border-radius: 28px;
    box-shadow:
      0 0 0 9px #0b0b0b,
      0 0 0 10px #55554f,
      0 24px 60px 8px #0004;
  }

  .clock-control {
    display: grid;
    grid-template-columns: 1fr 1fr;
    gap: 8px;
    inset: 0 auto 0 calc(50% + 230px);
    box-sizing: border-box;
    width: 188px;
    padding: 16px;
    border: 0;
    border-radius: 16px;
    background: light-dark(#fff, #121212);
    box-shadow: 0 4px 16px #0002;
    font:
      13px/1.4 system-ui,
      sans-serif;
  }

  .clock-control p {
    grid-column: 1 / -1;
    margin: 0 0 4px;
  }

  .clock-control time {
    display: block;
    font-size: 15px;
    font-weight: 600;
    font-variant-numeric: tabular-nums;
  }

  .clock-control button {
    height: 36px;
    padding: 0;
    border: 0;
    border-radius: 8px;
    background: light-dark(#ededed, #2a2a2a);
    font: inherit;
    cursor: pointer;
  }

  .clock-control button:hover {
    background: #ffd700;
    color: #000;
  }
}
