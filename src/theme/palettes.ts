/** The colours of the mark and the illustrations, the same in light and dark. */
export const brand = {
  black: '#000000',
  white: '#FFFFFF',
  gold: '#FFD700',
} as const;

export interface Palette {
  scheme: 'light' | 'dark';

  page: string;
  pageGradient: readonly [string, string, string];
  /** Behind the top bar of a sitting. */
  band: string;
  card: string;
  /** Fields, tracks, neutral badges and disabled buttons. */
  field: string;
  /** The outline that tells a control from its ground. */
  edge: string;
  divider: string;
  scrim: string;
  /** Under a strip: it takes the hue of the page, where grey would look muddy. */
  veil: string;
  /** Medical images are drawn for white paper, so they keep it in the dark. */
  imageGround: string;

  text: string;
  quiet: string;
  /** Main buttons and whatever is chosen. */
  main: string;
  onMain: string;
  accent: string;
  onAccent: string;
  accentSoft: string;
  onAccentSoft: string;
  /** Gold where gold can be read, and bronze where it cannot. */
  accentText: string;

  correct: string;
  correctSoft: string;
  wrong: string;
  wrongSoft: string;
  caution: string;
  cautionSoft: string;
  /** Blank answers in a bar. Not for text. */
  blank: string;

  /** The disc behind an illustration, and its twin for the top of the page. */
  halo: string;
  haloOnBand: string;
  restingShadow: string;
  floatingShadow: string;
}

const light: Palette = {
  scheme: 'light',
  page: brand.white,
  pageGradient: ['#FFF176', '#FFF9C4', brand.white],
  band: '#FFF176',
  card: brand.white,
  field: '#EDEDED',
  edge: '#767676',
  divider: '#E0E0E0',
  scrim: 'rgba(0, 0, 0, 0.5)',
  veil: 'rgba(138, 110, 0, 0.14)',
  imageGround: brand.white,
  text: brand.black,
  quiet: '#666666',
  main: brand.black,
  onMain: brand.white,
  accent: brand.gold,
  onAccent: brand.black,
  accentSoft: '#FFF6CC',
  onAccentSoft: brand.black,
  accentText: '#8A5300',
  correct: '#1B5E20',
  correctSoft: '#E4F3E5',
  wrong: '#C62828',
  wrongSoft: '#FDEAEA',
  caution: '#8A5300',
  cautionSoft: '#FFF1D6',
  blank: '#949494',
  halo: 'rgba(255, 215, 0, 0.2)',
  haloOnBand: 'rgba(255, 255, 255, 0.6)',
  restingShadow: '0 2px 6px rgba(0, 0, 0, 0.09)',
  floatingShadow: '0 4px 14px rgba(0, 0, 0, 0.2)',
};

const dark: Palette = {
  scheme: 'dark',
  page: '#121212',
  pageGradient: ['#121212', '#121212', '#121212'],
  band: '#1E1E1E',
  card: '#1E1E1E',
  field: '#2A2A2A',
  edge: '#8A8A8A',
  divider: '#333333',
  scrim: 'rgba(0, 0, 0, 0.7)',
  veil: 'rgba(255, 255, 255, 0.12)',
  imageGround: brand.white,
  text: brand.white,
  quiet: '#B0B0B0',
  main: brand.white,
  onMain: brand.black,
  accent: brand.gold,
  onAccent: brand.black,
  accentSoft: '#332C16',
  onAccentSoft: brand.gold,
  accentText: brand.gold,
  correct: '#81C784',
  correctSoft: '#17301A',
  wrong: '#FF8A80',
  wrongSoft: '#3B1B1B',
  caution: '#FFB74D',
  cautionSoft: '#3A2A10',
  blank: '#8A8A8A',
  halo: 'rgba(255, 255, 255, 0.14)',
  haloOnBand: 'rgba(255, 255, 255, 0.14)',
  restingShadow: '0 2px 6px rgba(0, 0, 0, 0.3)',
  floatingShadow: '0 0 0 1px #333333, 0 4px 14px rgba(0, 0, 0, 0.7)',
};

export const palettes: Record<Palette['scheme'], Palette> = { light, dark };

/** Inside a hero card, which is dark on either page. */
export const heroPalettes: Record<Palette['scheme'], Palette> = {
  light: { ...dark, card: brand.black, field: '#333333' },
  dark: {
    ...dark,
    card: brand.black,
    field: '#333333',
    restingShadow: '0 0 0 1px #5C5010',
  },
};

export type Tone =
  | 'text'
  | 'quiet'
  | 'onMain'
  | 'onAccent'
  | 'onAccentSoft'
  | 'accentText'
  | 'correct'
  | 'wrong'
  | 'caution';

type Ground =
  | 'card'
  | 'field'
  | 'main'
  | 'accent'
  | `${'accent' | 'correct' | 'wrong' | 'caution'}Soft`;

/** The grounds of badges, discs and strips, each with the tone that reads on it. */
export const tints = {
  neutral: { ground: 'field', tone: 'text' },
  card: { ground: 'card', tone: 'text' },
  soft: { ground: 'accentSoft', tone: 'onAccentSoft' },
  accent: { ground: 'accent', tone: 'onAccent' },
  main: { ground: 'main', tone: 'onMain' },
  correct: { ground: 'correctSoft', tone: 'correct' },
  wrong: { ground: 'wrongSoft', tone: 'wrong' },
  caution: { ground: 'cautionSoft', tone: 'caution' },
} as const satisfies Record<string, { ground: Ground; tone: Tone }>;

export type Tint = keyof typeof tints;
