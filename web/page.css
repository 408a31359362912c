html,
body,
#root {
  height: 100%;
  /* A phone's browser would reload the page on a pull, and so end a call. */
  overscroll-behavior-y: none;
}

body {
  margin: 0;
  overflow: hidden;
  background: black;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
}

/* Inside the control, where nothing can clip it. Text fields draw their own. */
:focus-visible:not(input, textarea, [aria-hidden]) {
  outline: 2px solid white;
  outline-offset: -2px;
}
