body {
  max-width: 1040px;
  margin: 0 auto;
  padding: clamp(16px, 3vw, 32px) 16px;
}

header {
  display: grid;
  grid-template-columns: auto 1fr;
  align-items: center;
  gap: 8px 12px;
  margin-bottom: 20px;
}
header p {
  grid-column: 1 / -1;
}
h1 {
  font: 700 clamp(1.5rem, 5vw, 2rem) var(--heading);
}

main {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 24rem), 1fr));
  align-items: start;
  gap: 12px 20px;
}
.column,
.stack,
.card:not(details) {
  display: grid;
  gap: 12px;
}
.stack:empty,
.rows:empty {
  display: none;
}
.spread {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px 12px;
}
.pair {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 12rem), 1fr));
  gap: 12px;
}

.card {
  padding: 16px;
  border: 1px solid var(--edge);
  border-radius: 12px;
  background: var(--card);
  scroll-margin: 16px;
}
.well {
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--well);
}
.notice,
.call {
  padding: 16px;
  border: 1px solid var(--warm-edge);
  border-radius: 12px;
  background: var(--warm);
}
.notice {
  grid-column: 1 / -1;
}

.figure {
  font: 700 1.625rem/1.2 var(--heading);
}
.code {
  color: var(--highlight);
  font-size: clamp(2.25rem, 10vw, 3.5rem);
  letter-spacing: 0.08em;
}
[id].figure {
  user-select: all;
}

.step {
  counter-increment: step;
}
.step[aria-current] {
  border-color: var(--warm-edge);
}
.step h2 {
  display: flex;
  align-items: center;
  gap: 10px;
}
.step h2::before {
  content: counter(step);
  display: grid;
  flex: none;
  place-items: center;
  width: 2rem;
  height: 2rem;
  border-radius: 50%;
  background: var(--well);
  color: var(--highlight);
  font-size: 0.875rem;
}
.step.done h2::before {
  content: '✓' / 'Done:';
  background: var(--sunset);
  color: #000;
}

/* Finished steps shrink, to keep the next one's button in view on a laptop. */
.steps .step.done {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 4px 12px;
  padding-block: 12px;
}
.done > p {
  order: 1;
  width: 100%;
}
.done .well {
  padding: 0;
  background: none;
}
.done .code {
  font-size: 1.625rem;
}

.badge {
  padding: 4px 12px;
  border-radius: 999px;
  background: var(--highlight);
  color: #000;
  font-size: 0.875rem;
  font-weight: 600;
  font-variant-numeric: tabular-nums;
}
.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.actions .button {
  flex: 1 1 auto;
}
.actions .button:not(.main, .danger) {
  background: var(--card);
}

.rows li + li {
  margin-top: 10px;
  padding-top: 10px;
  border-top: 1px solid var(--edge);
}

summary {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  margin: -16px;
  padding: 16px 20px 16px 16px;
  border-radius: 12px;
}
summary::after {
  content: '';
  flex: none;
  width: 8px;
  height: 8px;
  border: solid var(--highlight);
  border-width: 0 2px 2px 0;
  rotate: 45deg;
}
[open] summary {
  margin-bottom: 0;
}
[open] summary::after {
  rotate: 225deg;
}
