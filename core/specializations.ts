type Area = 'medical' | 'surgical' | 'services';

/** The official name, then those that candidates use. */
type Names = [official: string, ...everyday: string[]];

export interface Specialization {
  name: string;
  everydayNames: string[];
  area: Area;
}

function inArea(area: Area, schools: Names[]): Specialization[] {
  return schools.map(([name, ...everydayNames]) => ({
    name,
    everydayNames,
    area,
  }));
}

/** The 51 schools of the competition, in alphabetical order. */
export const SPECIALIZATIONS: readonly Specialization[] = [
  ...inArea('medical', [
    ['Allergologia ed immunologia clinica'],
    ['Dermatologia e venereologia'],
    ['Ematologia'],
    ['Endocrinologia e malattie del metabolismo'],
    ['Geriatria'],
    ['Malattie dell’apparato cardiovascolare', 'Cardiologia'],
    ['Malattie dell’apparato digerente', 'Gastroenterologia'],
    ['Malattie dell’apparato respiratorio', 'Pneumologia'],
    ['Malattie infettive e tropicali', 'Infettivologia'],
    ['Medicina d’emergenza-urgenza', 'MEU', 'Pronto soccorso'],
    ['Medicina dello sport e dell’esercizio fisico'],
    ['Medicina di comunità e delle cure primarie'],
    ['Medicina e cure palliative'],
    ['Medicina interna'],
    ['Medicina termale'],
    ['Nefrologia'],
    ['Neurologia'],
    ['Neuropsichiatria infantile', 'NPI'],
    ['Oncologia medica'],
    ['Pediatria'],
    ['Psichiatria'],
    ['Reumatologia'],
    ['Scienza dell’alimentazione', 'Nutrizione'],
  ]),
  ...inArea('surgical', [
    ['Cardiochirurgia'],
    ['Chirurgia generale'],
    ['Chirurgia maxillo-facciale'],
    ['Chirurgia pediatrica'],
    ['Chirurgia plastica, ricostruttiva ed estetica'],
    ['Chirurgia toracica'],
    ['Chirurgia vascolare'],
    ['Ginecologia ed ostetricia'],
    ['Neurochirurgia'],
    ['Oftalmologia', 'Oculistica'],
    ['Ortopedia e traumatologia'],
    ['Otorinolaringoiatria', 'ORL'],
    ['Urologia'],
  ]),
  ...inArea('services', [
    ['Anatomia patologica'],
    ['Anestesia, rianimazione, terapia intensiva e del dolore'],
    ['Audiologia e foniatria'],
    ['Farmacologia e tossicologia clinica'],
    ['Genetica medica'],
    ['Igiene e medicina preventiva', 'Sanità pubblica'],
    ['Medicina del lavoro'],
    ['Medicina fisica e riabilitativa', 'Fisiatria'],
    ['Medicina legale'],
    ['Medicina nucleare'],
    ['Microbiologia e virologia'],
    ['Patologia clinica e biochimica clinica'],
    ['Radiodiagnostica', 'Radiologia'],
    ['Radioterapia'],
    ['Statistica sanitaria e biometria'],
  ]),
].sort((a, b) => (a.name < b.name ? -1 : 1));
