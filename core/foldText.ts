/** Small and raised figures and the micro sign, as in SpO₂, m² and µg. */
const SIGNS_OFF_THE_KEYBOARD = /[µ¹²³\u2070-\u208a]/g;

/** The form in which text is compared: no case, no accents, one kind of apostrophe. */
export function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[’‘ʼ`´]/g, "'")
    .replace(SIGNS_OFF_THE_KEYBOARD, sign => sign.normalize('NFKC'))
    .toLowerCase();
}
