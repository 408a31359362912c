import {SourceMap} from 'node:module';
import babel from '@babel/core';

const words = text => text.trim().split(/\s+/);

const HERMES_GLOBALS = words(`
  AggregateError Array ArrayBuffer BigInt BigInt64Array BigUint64Array Boolean
  DataView Date Error EvalError Float32Array Float64Array Function HermesInternal
  Infinity Int16Array Int32Array Int8Array Intl JSON Map Math NaN Number Object
  Promise Proxy RangeError ReferenceError Reflect RegExp Set String Symbol
  SyntaxError TextEncoder TypeError URIError Uint16Array Uint32Array Uint8Array
  Uint8ClampedArray WeakMap WeakRef WeakSet arguments atob btoa decodeURI
  decodeURIComponent encodeURI encodeURIComponent escape globalThis isFinite isNaN
  parseFloat parseInt undefined unescape`);

// Set up in react-native/Libraries/Core, and by Metro.
const REACT_NATIVE_GLOBALS = words(`
  AbortController AbortSignal Blob File FileReader FormData Headers Request
  Response URL URLSearchParams WebSocket XMLHttpRequest __d __r
  cancelAnimationFrame clearImmediate clearInterval clearTimeout console fetch
  global navigator performance process queueMicrotask requestAnimationFrame self
  setImmediate setInterval setTimeout window requestIdleCallback cancelIdleCallback
  nativePerformanceNow`);

const PRESENT = new Set([...HERMES_GLOBALS, ...REACT_NATIVE_GLOBALS]);

// These globals exist on a phone, with only these members.
const MEMBERS = {
  Intl: words('Collator DateTimeFormat NumberFormat getCanonicalLocales'),
  AbortSignal: ['prototype'],
  navigator: ['product'],
  window: [...PRESENT],
};

// Newer methods that not every Hermes has.
const DOUBTFUL_METHODS = words(`
  toSorted groupBy withResolvers fromAsync isWellFormed toWellFormed
  symmetricDifference isSubsetOf throwIfAborted`);

function lackingName(path) {
  const {name} = path.node;
  if (!PRESENT.has(name)) {
    return name;
  }
  const member =
    path.key === 'object' && !path.parent.computed && path.parent.property.name;
  return member && MEMBERS[name]?.includes(member) === false
    ? `${name}.${member}`
    : null;
}

/** Each `{source, name}` that a bundle uses and a phone lacks, unless that file tests for it with `typeof`. */
export function findLacking(code, map) {
  const sourceMap = new SourceMap(map);
  const used = new Map();
  const tested = new Set();

  function note({loc: {start}}, name, isTest) {
    const source =
      sourceMap.findEntry(start.line - 1, start.column).originalSource ??
      'prelude';
    used.set(`${source} ${name}`, {source, name});
    if (isTest) {
      tested.add(`${source} ${name}`);
    }
  }

  const tree = babel.parseSync(code, {configFile: false, sourceType: 'script'});
  babel.traverse(tree, {
    ReferencedIdentifier(path) {
      const name = !path.scope.getBinding(path.node.name) && lackingName(path);
      if (name) {
        const whole = name.includes('.') ? path.parentPath : path;
        note(path.node, name, whole.parent.operator === 'typeof');
      }
    },
    CallExpression({node: {callee}}) {
      if (DOUBTFUL_METHODS.includes(callee.property?.name)) {
        note(callee.property, `.${callee.property.name}()`);
      }
    },
  });
  return [...used].filter(([key]) => !tested.has(key)).map(([, use]) => use);
}
