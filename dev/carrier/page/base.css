@font-face {
  font-family: Inter;
  src: url(fonts/Inter-Regular.ttf);
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  src: url(fonts/Inter-SemiBold.ttf);
}
@font-face {
  font-family: 'Bricolage Grotesque';
  font-weight: 700;
  src: url(fonts/BricolageGrotesque-Bold.ttf);
}

:root {
  --card: #1e1e1e;
  --edge: #2a2a2a;
  --well: #121212;
  --input-edge: #707070;
  --muted: #a5a5a5;
  --highlight: #ffd5a9;
  --accent: #fe954a;
  --danger: #ff6b6b;
  --warm: #3c3029;
  --warm-edge: #c87d48;
  --sunset: linear-gradient(#ff6f02, #ff7e85);
  --heading: 'Bricolage Grotesque', sans-serif;
  color-scheme: dark;
  background: #000;
  color: #fff;
  font-family: Inter, sans-serif;
  line-height: 1.45;
}

* {
  box-sizing: border-box;
  margin: 0;
  min-width: 0;
}
[hidden] {
  display: none !important;
}
:focus-visible {
  outline: 2px solid var(--highlight);
  outline-offset: 2px;
}

body::before {
  content: '';
  position: fixed;
  inset: 0;
  z-index: -1;
  opacity: 0.3;
  background: linear-gradient(
    to top right,
    #000,
    #101010 20%,
    #ff7e85 40%,
    #fd753f 55%,
    #101010 75%,
    #000
  );
}

ol,
ul {
  padding: 0;
  list-style: none;
}
h2,
strong,
summary {
  font-weight: 600;
}
h2 {
  font-size: 1.125rem;
}
p,
label {
  font-size: 0.875rem;
  overflow-wrap: anywhere;
}
small {
  display: block;
  font-size: 0.75rem;
}
a {
  color: var(--highlight);
}
button,
input,
select {
  font: inherit;
  color: inherit;
}
button,
summary {
  cursor: pointer;
}
label {
  display: grid;
  gap: 4px;
  color: var(--muted);
}

select,
input[type='tel'] {
  width: 100%;
  min-height: 48px;
  padding: 0 12px;
  border: 1px solid var(--input-edge);
  border-radius: 12px;
  background: var(--well);
  color: #fff;
  font-size: 1rem;
  text-overflow: ellipsis;
}
::placeholder {
  color: var(--muted);
}

.check {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 44px;
  color: #fff;
}
.check input {
  width: 22px;
  height: 22px;
  accent-color: var(--accent);
}

.button {
  display: grid;
  place-items: center;
  min-height: 48px;
  padding: 6px 20px;
  border: 0;
  border-radius: 999px;
  background: var(--edge);
  color: #fff;
  font-weight: 600;
  line-height: 1.2;
  text-align: center;
  text-decoration: none;
}
.button.main {
  min-height: 56px;
  border: 4px solid #a84d0c;
  background: linear-gradient(to right, #fff3, #fff6) #fc6c14;
  box-shadow: inset 0 0 0 1.5px #fffc;
  color: #000;
  font-size: 1.125rem;
}
.button.danger {
  background: var(--danger);
  color: #000;
}
.button:disabled {
  color: var(--muted);
  cursor: not-allowed;
}

.chip,
::file-selector-button {
  flex: none;
  min-height: 44px;
  padding: 0 16px;
  border: 1px solid var(--warm-edge);
  border-radius: 999px;
  background: var(--warm);
  color: var(--highlight);
  font:
    600 0.875rem Inter,
    sans-serif;
}
::file-selector-button {
  margin-right: 12px;
  cursor: pointer;
}

:is(.button, .chip):not(:disabled):hover {
  filter: brightness(1.12);
}
:is(.button, .chip):not(:disabled):active {
  filter: brightness(0.85);
}

.muted {
  color: var(--muted);
}
.number {
  white-space: nowrap;
}
.problem {
  color: var(--danger);
}

/* Kept in the page, since screen readers announce only what they already watch. */
.unseen,
p[role]:empty {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}
