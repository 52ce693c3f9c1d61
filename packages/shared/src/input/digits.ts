// Code points of zero in the Arabic, Urdu, Devanagari, Bengali, Gurmukhi, Gujarati, Odia, Tamil, Telugu, Kannada
// and Malayalam scripts. The digits 1 to 9 follow each zero.
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66];

function convertToAsciiDigit(digit: string): string {
  const codePoint = digit.charCodeAt(0);
  const zeroCodePoint = ZERO_CODE_POINTS.find((zero) => codePoint >= zero && codePoint <= zero + 9);
  return zeroCodePoint === undefined ? digit : String(codePoint - zeroCodePoint);
}

/** Converts digits of Indian scripts to ASCII, and removes the invisible format characters of pasted numbers. */
export function normaliseDigits(input: string): string {
  return input
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/\p{Nd}/gu, convertToAsciiDigit);
}
