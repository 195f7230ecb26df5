/** The sample student's three months: what was sat when, and how well each subject was known. */
export const HISTORY_DAYS = 90;

const CARDIOLOGY = 'cardiologia-e-cardiochirurgia';
const ENDOCRINOLOGY = 'endocrinologia';
const HYGIENE = 'igiene-epidemiologia-e-statistica';
const NEPHROLOGY = 'nefrologia';
const NEUROLOGY = 'neurologia-e-neurochirurgia';
const PAEDIATRICS = 'pediatria';
const PNEUMOLOGY = 'pneumologia-e-chirurgia-toracica';

/** The share of right answers on the first day and on the last. */
type Mastery = [first: number, last: number];

const USUAL_MASTERY: Mastery = [0.64, 0.72];
const MASTERY: Record<string, Mastery> = {
  [CARDIOLOGY]: [0.82, 0.92],
  [PAEDIATRICS]: [0.8, 0.9],
  [PNEUMOLOGY]: [0.76, 0.84],
  [ENDOCRINOLOGY]: [0.3, 0.92],
  [HYGIENE]: [0.42, 0.52],
  [NEPHROLOGY]: [0.42, 0.48],
  [NEUROLOGY]: [0.33, 0.38],
};

export function masteryOf(subjectId: string, daysAgo: number): number {
  const [first, last] = MASTERY[subjectId] ?? USUAL_MASTERY;
  return last - ((last - first) * daysAgo) / HISTORY_DAYS;
}

export const SIMULATIONS_SAT: [daysAgo: number, simulationId: string][] = [
  [HISTORY_DAYS, 'completa-1'],
  [72, 'iscritti-1'],
  [55, 'completa-1'],
  [37, 'completa-1'],
  [20, 'iscritti-1'],
  [2, 'completa-1'],
];

/** A practice with no subject draws on the whole bank. */
export const PRACTICES_SAT: [
  daysAgo: number,
  count: number,
  ...subjectIds: string[],
][] = [
  [87, 15, NEUROLOGY],
  [84, 12, ENDOCRINOLOGY],
  [80, 30],
  [76, 20, CARDIOLOGY],
  [69, 12, NEPHROLOGY],
  [65, 15, ENDOCRINOLOGY],
  [61, 15, PAEDIATRICS],
  [58, 40],
  [51, 12, HYGIENE],
  [46, 15, NEUROLOGY],
  [42, 20, CARDIOLOGY, PNEUMOLOGY],
  [33, 15, ENDOCRINOLOGY],
  [29, 30],
  [24, 20, NEPHROLOGY, HYGIENE],
  [16, 15, PAEDIATRICS],
  [12, 15, ENDOCRINOLOGY],
  [9, 40],
  [5, 15, NEUROLOGY],
  [3, 10, ENDOCRINOLOGY],
  [1, 20],
];
