const NUMBER_LIKE =
  /(?<![a-z])[\doils]*\d[\doilsb]*(?:[.,/-] ?[\doilsb]{1,4})+(?![a-z]{2}|z)|(?<![a-z\d])[oil][.,]\d\d/g;
const DIGITS: Record<string, string> = { o: '0', i: '1', l: '1', s: '5', b: '8' };

/** Turns the letters that OCR puts into amounts and dates back into digits: 55,OO and l2.O3.2O24. */
export function repairDigits(folded: string): string {
  return folded.replace(NUMBER_LIKE, (number) =>
    /\d.*\d|\d.?[.,]oo$/.test(number)
      ? // A first S is more likely a dollar sign, and a last l, S or B litres or a tax code.
        number.replace(/o|(?!^s\d)[ilsb](?=[\do.,/-])/g, (letter) => DIGITS[letter] ?? letter)
      : number,
  );
}
