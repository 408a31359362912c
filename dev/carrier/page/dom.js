export const byId = id => document.getElementById(id);

export function element(tag, properties, ...children) {
  const made = Object.assign(document.createElement(tag), properties);
  made.append(...children);
  return made;
}

// Rewriting what has not changed would lose the visitor's selection and focus.
export function setText(target, text) {
  if (target.textContent !== text) {
    target.textContent = text;
  }
}

const drawn = new WeakMap();

export function drawList(target, items, draw) {
  const signature = JSON.stringify(items);
  if (drawn.get(target) !== signature) {
    drawn.set(target, signature);
    target.replaceChildren(...items.map(draw));
  }
}

export function row(heading, at, ...content) {
  const time = new Date(at).toLocaleTimeString([], {timeStyle: 'short'});
  return element(
    'li',
    {},
    element('small', {className: 'muted'}, `${heading} · ${time}`),
    element('p', {}, ...content),
  );
}
