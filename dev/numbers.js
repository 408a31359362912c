// 555-0100 to 555-0199 are set aside for fiction in every area code.
const fictional = (areaCodes, index) =>
  `+1${areaCodes[Math.floor(index / 100)]}5550${100 + (index % 100)}`;

export const lineNumber = index => fictional([628, 669], index);
export const userNumber = index => fictional([415, 510], index);
export const lineNumbers = count =>
  Array.from({length: count}, (_, index) => lineNumber(index));
