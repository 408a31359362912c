html,
body,
#root {
  height: 100%;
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

/* Inside the control, where no card or list can clip it. */
:focus-visible {
  outline: 2px solid white;
  outline-offset: -2px;
}
