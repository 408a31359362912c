import {readFile} from 'node:fs/promises';
import {readRanges} from './ranges.js';

/** In order and with no overlap, so that a number is in at most one. */
function arrange(ranges) {
  if (ranges.length === 0) {
    throw new Error('It lists no number ranges.');
  }
  const arranged = [];
  for (const range of ranges.sort((a, b) => a.first - b.first)) {
    const previous = arranged.at(-1);
    if (
      previous?.lineType === range.lineType &&
      range.first <= previous.last + 1
    ) {
      previous.last = Math.max(previous.last, range.last);
    } else if (range.first <= previous?.last) {
      throw new Error(
        `Line ${range.line}: ${range.first} is listed as both landline and mobile.`,
      );
    } else {
      arranged.push(range);
    }
  }
  return arranged;
}

function rangeHolding(ranges, number) {
  let low = 0;
  let high = ranges.length - 1;
  while (low <= high) {
    const middle = (low + high) >> 1;
    if (number < ranges[middle].first) {
      high = middle - 1;
    } else if (number > ranges[middle].last) {
      low = middle + 1;
    } else {
      return ranges[middle];
    }
  }
  return null;
}

async function load(path) {
  try {
    return arrange(readRanges(new TextDecoder().decode(await readFile(path))));
  } catch (cause) {
    throw new Error(
      `The Mexican numbering plan ${path} cannot be read. ${cause.message}`,
      {cause},
    );
  }
}

/** The lookup port, from the numbering plan that Mexico's regulator publishes. */
export async function openMexicanPlan({path}) {
  const ranges = await load(path);
  return {
    lineTypeOf(e164) {
      const [, national] = /^\+52(\d{10})$/.exec(e164) ?? [];
      return (
        (national && rangeHolding(ranges, Number(national))?.lineType) ??
        'unknown'
      );
    },
  };
}
