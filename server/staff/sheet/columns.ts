import { foldText } from '../../../core/foldText';

interface Column {
  /** As the template has it. */
  title: string;
  isRequired: boolean;
  /** The headers that it goes by, squeezed. The first that a sheet has wins. */
  names: string[];
}

function column(title: string, isRequired: boolean, names: string): Column {
  return { title, isRequired, names: names.split(' ') };
}

function optionColumn(
  letter: string,
  number: number,
  isRequired: boolean,
): Column {
  const names = [
    'risposta',
    'risp',
    'opzione',
    'opz',
    'alternativa',
    'option',
    'answer',
    'choice',
  ].flatMap(word => [word + letter, word + number]);
  return {
    title: `Risposta ${letter.toUpperCase()}`,
    isRequired,
    names: [...names, letter],
  };
}

function imageColumn(number: number): Column {
  return column(
    `Immagine ${number}`,
    false,
    `immagine${number} image${number}`,
  );
}

const COLUMNS = {
  code: column(
    'Codice',
    false,
    'codicedomanda questioncode codice code iddomanda questionid id cod',
  ),
  subject: column(
    'Materia',
    true,
    'materia materie subject subjects subjectid disciplina categoria category specialita specialty',
  ),
  topic: column('Argomento', false, 'argomento argomenti topic topics topicid'),
  stem: column(
    'Domanda',
    true,
    'testodomanda testodelladomanda testoquesito testodelquesito questiontext stem domanda question quesito testo text',
  ),
  a: optionColumn('a', 1, true),
  b: optionColumn('b', 2, true),
  c: optionColumn('c', 3, true),
  d: optionColumn('d', 4, true),
  e: optionColumn('e', 5, true),
  // Read only so that a sixth option or a fourth image is refused, not dropped.
  f: optionColumn('f', 6, false),
  image4: imageColumn(4),
  key: column(
    'Risposta corretta',
    true,
    'rispostacorretta rispostaesatta rispostagiusta rispcorretta rispesatta opzionecorretta opzioneesatta letteracorretta correctanswer rightanswer correctoption answerkey corretta esatta giusta correct chiave key soluzione solution risposta answer',
  ),
  commentary: column(
    'Commento',
    false,
    'commento commentary spiegazione explanation commenti comment comments',
  ),
  images: column(
    'Immagini',
    false,
    'percorsoimmagine percorsoimmagini imagepath imagepaths fileimmagine imagefile urlimmagine imageurl immagini images immagine image figura figure img',
  ),
  image1: imageColumn(1),
  image2: imageColumn(2),
  image3: imageColumn(3),
  free: column('Gratuita', false, 'gratuita gratuito gratis free'),
  published: column('Pubblicata', false, 'pubblicata pubblicato published'),
};

export type Field = keyof typeof COLUMNS;
const FIELDS = Object.keys(COLUMNS) as Field[];

export interface Header {
  columns: Map<Field, number>;
  /** The titles of required columns that are not there. */
  missing: string[];
  /** The titles of columns that are there twice. */
  repeated: string[];
}

/** Without case, accents, spaces, signs, or a hint in brackets such as "(facoltativo)". */
function squeezed(header: string): string {
  return foldText(header).replace(/\([^()]{2,}\)|[^a-z0-9]/g, '');
}

export function readHeader(cells: readonly string[]): Header {
  const headers = cells.map(squeezed);
  const header: Header = { columns: new Map(), missing: [], repeated: [] };
  for (const field of FIELDS) {
    const { title, isRequired, names } = COLUMNS[field];
    const name = names.find(candidate => headers.includes(candidate));
    if (name) {
      header.columns.set(field, headers.indexOf(name));
      // With both "Domanda" and "Testo", either could be the question.
      const rivals = headers.filter(other =>
        field === 'stem' ? names.includes(other) : other === name,
      );
      if (rivals.length > 1) header.repeated.push(title);
    } else if (isRequired) {
      header.missing.push(title);
    }
  }
  return header;
}

/** Enough known names to be meant as the header, even if some are missing. */
export function looksLikeHeader(cells: readonly string[]): boolean {
  return readHeader(cells).columns.size >= 4;
}
