import {
  OPTION_LETTERS,
  type AuthoredQuestion,
} from '../../../core/records/content';
import { sha256Hex } from '../../../core/sha256Hex';
import { positionsIn } from '../publishing/options';

export type Wording = Pick<AuthoredQuestion, 'stem' | 'options' | 'commentary'>;

/** For each option as candidates see it, its position in the sheet. */
export type OptionOrder = number[];
export const SHEET_ORDER: OptionOrder = [0, 1, 2, 3, 4];

const ALL_OR_NONE =
  /^(?:sono \p{L}+ )?(?:tutt[ei]|nessun[ao]|all|none)(?:\W*$|\b.{0,40}\b(?:precedenti|altr[ei]|quest[ei]|rispost[ae]|opzion[ei]|alternativ[ae]|affermazion[ei]|elencat[ei]|indicat[ei]|propost[ei]|citat[ei]|riportat[ei]|suddett[ei]|sopra\p{L}*|corrette|above|others?|these|previous|answers|options)\b)/iu;

const LETTER = String.raw`[A-E](?![\p{L}\d'’-]|\.\p{L})`;
const NAMED_IN_TEXT = new RegExp(
  [
    // "la risposta B", "l'opzione corretta è la C", "option d)"
    String.raw`\b(?:[Rr]ispost[ae]|RISPOSTA|[Oo]pzion[ei]|[Aa]lternativ[ae]|[Ll]etter[ae]|[Aa]ffermazion[ei]|[Aa]nswers?|[Oo]ptions?)(?::? (?:corrett[ae]|esatt[ae]|giust[ae]|errat[ae]|è|sono|is|are))*:? ["«“(]?(?:${LETTER}|[b-d](?![\p{L}\d'’-])|[ae]\))`,
    // "la B è errata"
    String.raw`\b(?:[Ll][ae]|[Dd][ae]lla|[Aa]lla|[Nn]ella) ${LETTER}`,
    // "le risposte 1 e 2", but not "la risposta 2 ore dopo"
    String.raw`\b(?:[Rr]ispost[ae]|[Oo]pzion[ei]|[Aa]lternativ[ae]|[Aa]nswers?|[Oo]ptions?) (?:n\. ?)?[1-5](?:$|[.,;:)](?!\d)| (?:e|ed|o|è|non|and|or|is) )`,
    // "entrambe le precedenti", "la risposta precedente"
    String.raw`\b(?:[Ee]ntrambe le|[Ll]e (?:due|tre))(?: risposte| opzioni)? precedenti|\b(?:risposta|opzione) precedente|\b[Bb]oth of the above`,
    // "le prime due risposte"
    String.raw`\b(?:prim[ae]|seconda|terza|quarta|quinta|ultim[ae])(?: due| tre)? rispost[ae]`,
  ].join('|'),
  'u',
);
/** "A) vera", "il warfarin (B)", "A è corretta". */
const LISTED_IN_COMMENTARY =
  /(?:^|\n|[.;:] )[A-E](?:[):]| è | e [A-E]\b)|\([A-E]\)/;
/** An option such as "A e B", "sia A che C" or "a + b". */
const COMBINES_LETTERS = new RegExp(
  String.raw`^(?:(?:solo|sia|né|entrambe|sono|vere|corrette|both|only|neither) )*${LETTER} ?(?:[,+&]|\b(?:ed?|o|che|sia|and|n?or)\b|né) ?${LETTER}`,
  'iu',
);
/** "A) Aorta", as pasted from a printed paper. */
const OWN_LETTER = /^\(?([a-e])[).]/i;

/** Shuffling would make such a question lie. "Vitamina A" and "epatite B" name no option. */
export function namesOptionsByLetter({
  stem,
  options,
  commentary,
}: Wording): boolean {
  return (
    [stem, commentary, ...options].some(text => NAMED_IN_TEXT.test(text)) ||
    LISTED_IN_COMMENTARY.test(commentary) ||
    options.some(option => COMBINES_LETTERS.test(option)) ||
    options
      .map(option => OWN_LETTER.exec(option)?.[1])
      .join('')
      .toUpperCase() === OPTION_LETTERS.join('')
  );
}

/** Depends on the id and never on the key. "All" and then "none of the others" go last. */
export function shuffledOrder(
  id: string,
  options: readonly string[],
): OptionOrder {
  const lots = sha256Hex(id);
  const rankOf = (position: number): number => {
    const option = options[position] ?? '';
    return ALL_OR_NONE.test(option)
      ? 2 ** 32 + Number(/^(?:nessun|none)/i.test(option))
      : parseInt(lots.slice(position * 8, position * 8 + 8), 16);
  };
  return SHEET_ORDER.toSorted((a, b) => rankOf(a) - rankOf(b));
}

/**
 * The order that leaves each option where it was published. Nothing if several
 * were reworded while others moved, since they cannot then be told apart.
 */
export function publishedOrder(
  published: readonly string[],
  lastOrder: OptionOrder,
  options: readonly string[],
): OptionOrder | undefined {
  const found = positionsIn(published, options);
  if (
    found.every((position, i) => position === -1 || position === lastOrder[i])
  )
    return lastOrder;
  const [reworded = -1, ...others] = SHEET_ORDER.filter(
    position => !found.includes(position),
  );
  if (others.length > 0) return undefined;
  return found.map(position => (position === -1 ? reworded : position));
}
