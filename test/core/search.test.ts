import fc from 'fast-check';
import { historyOf } from '../../core/analysis/history';
import { replayQuestionStats } from '../../core/analysis/questionStats';
import { foldText } from '../../core/foldText';
import { dayOf, startOfDay, withinDays } from '../../core/search/days';
import {
  filterByFacets,
  NO_FILTER,
  searchableIds,
  type Facets,
} from '../../core/search/filter';
import {
  excerpt,
  highlight,
  snippetOf,
  type TextRun,
} from '../../core/search/highlight';
import {
  foldQuestion,
  matchesTerms,
  narrows,
  termsOf,
} from '../../core/search/matching';
import { newFilterNameSchema } from '../../core/search/savedFilters';
import { finishedAttempt, keysAtA } from './sittings';

const question = {
  stem: 'Dissezione dell’aorta in un uomo con obesità (BMI ≥35), SpO₂ 91%.',
  options: ['Labetalolo', 'Fentanil 50 µg', 'TC', 'Eco', 'RM'],
  commentary: "Il beta-bloccante riduce lo stress sull'intima.",
};
const finds = (query: string, sealed = false) =>
  matchesTerms(termsOf(query))(foldQuestion(question), sealed);
const marked = (runs: TextRun[] = []) =>
  runs.filter(run => run.matched).map(run => run.text);
const awkwardText = fc.string({
  unit: fc.constantFrom(..."aeEèÈ\u0300'’ \n.*(µ₂…İ😀"),
});

describe('free text', () => {
  test.each([
    'obesita',
    'OBESITÀ',
    'obesita\u0300',
    "dell'aorta",
    'dell’aorta',
    'sull’intima',
    '  labetalolo   DISSEZ ',
    '(bmi ≥35)',
    'spo2',
    '50 μg',
  ])('%s finds the question', query => expect(finds(query)).toBe(true));

  test.each(['.*', 'aorta mitrale', 'labetalolofentanil'])(
    '%s does not',
    query => expect(finds(query)).toBe(false),
  );

  test('the commentary of a sealed question is neither searched nor quoted', () => {
    expect(finds('aorta', true)).toBe(true);
    expect(finds('aorta bloccante', true)).toBe(false);
    expect(snippetOf(question, ['bloccante'], true)).toBeNull();
  });

  test('the stored form matches just what the text does', () => {
    const unit = fc.constantFrom(...'aAxXzZè8 \u00a0°ۀ≥β😀😁');
    const text = fc.string({ unit });
    const query = fc.string({ unit, maxLength: 2 });
    fc.assert(
      fc.property(
        text,
        text,
        query,
        fc.boolean(),
        (stem, commentary, typed, sealed) => {
          const terms = termsOf(typed);
          const readable = foldText(sealed ? stem : `${stem} ${commentary}`);
          expect(
            matchesTerms(terms)(
              foldQuestion({ stem, options: [], commentary }),
              sealed,
            ),
          ).toBe(terms.every(term => readable.includes(term)));
        },
      ),
      { numRuns: 1000 },
    );
  });

  test('a narrower query finds nothing that the wider one missed', () => {
    fc.assert(
      fc.property(awkwardText, fc.nat(9), awkwardText, (stem, cut, other) => {
        const text = foldQuestion({ stem, options: [], commentary: '' });
        const terms = termsOf(stem.slice(cut).replace(/\p{Cs}/gu, ''));
        expect(matchesTerms(terms)(text, false)).toBe(true);
        const earlier = termsOf(other.slice(0, 2));
        return !narrows(terms, earlier) || matchesTerms(earlier)(text, false);
      }),
    );
  });
});

describe('highlights', () => {
  test('mark the words as published', () => {
    expect(
      marked(highlight(question.stem, termsOf("OBESITA dell'aorta spo2"))),
    ).toEqual(['dell’aorta', 'obesità', 'SpO₂']);
    expect(
      marked(highlight('😀… e\u0300 l’eta\u0300 giusta', ['eta'])),
    ).toEqual(['eta\u0300']);
  });

  test('never change the text, and show whenever it matches', () => {
    fc.assert(
      fc.property(awkwardText, awkwardText, (text, query) => {
        const terms = termsOf([...query].slice(0, 2).join(''));
        const runs = highlight(text, terms);
        expect(runs.map(run => run.text).join('')).toBe(text);
        expect(marked(runs).length > 0).toBe(
          terms.some(term => foldText(text).includes(term)),
        );
      }),
    );
  });

  test('an excerpt opens near a match that is deep in the text', () => {
    const [lead, match] = excerpt(
      `${'parola '.repeat(200)}Aorta fine`,
      ['aorta'],
      200,
    );
    expect(lead?.text).toMatch(/^…(parola ){1,8}$/);
    expect(match).toEqual({ text: 'Aorta', matched: true });
  });

  test('a snippet shows only what the stem does not', () => {
    expect(snippetOf(question, ['aorta'], false)).toBeNull();
    expect(snippetOf(question, ['aorta', 'fenta'], false)?.option).toBe(1);
    const snippet = snippetOf(question, ['stress'], false);
    expect([
      snippet?.option,
      marked(excerpt(snippet.text, snippet.terms, 200)),
    ]).toEqual([null, ['stress']]);
  });
});

test('every moment lies in its own day, and in neither day beside it', () => {
  fc.assert(
    fc.property(
      fc.date({
        min: new Date('2020-01-01'),
        max: new Date('2040-01-01'),
        noInvalidDate: true,
      }),
      moment => {
        const within = [-1, 0, 1].map(shift => {
          const day = dayOf(startOfDay(dayOf(moment), shift));
          return withinDays({ from: day, to: day })(moment.toISOString());
        });
        expect(within).toEqual([false, true, false]);
      },
    ),
  );
});

describe('facets', () => {
  const history = historyOf([
    finishedAttempt([1, 1, null], {
      id: 'a',
      startedAt: '2026-10-10T11:00:00.000Z',
    }),
    finishedAttempt([0], {
      id: 'b',
      questionIds: ['q1'],
      startedAt: '2026-10-20T11:00:00.000Z',
    }),
  ]);
  const stats = replayQuestionStats(history, keysAtA);
  const favorites = new Map(
    ['q2', 'q3'].map(id => [id, { addedAt: '2026-10-15T11:00:00.000Z' }]),
  );
  const index = new Map(
    ['q0', 'q1', 'q2', 'q3', 'unseen'].map((id, i) => [
      id,
      {
        id,
        subjectId: `s${i % 2}`,
        topicId: `t${i}`,
        correctIndex: 0,
        free: true,
        published: true,
        revision: 1,
      },
    ]),
  );
  const search = (facets: Partial<Facets>, sealed: string[] = []) =>
    filterByFacets(
      searchableIds(stats, favorites),
      { ...NO_FILTER, ...facets },
      { history, stats, favorites, index, sealed: new Set(sealed) },
    );

  test.each<[Partial<Facets>, string[]]>([
    [{}, ['q1', 'q3', 'q0', 'q2']],
    [{ subjectId: 's0' }, ['q0', 'q2']],
    [{ topicId: 't3' }, ['q3']],
    [{ result: 'wrong' }, ['q0']],
    [{ favorite: true, result: 'blank' }, ['q2']],
    [{ from: '2026-10-12' }, ['q1']],
    [{ to: '2026-10-18' }, ['q1', 'q0', 'q2']],
  ])('%j finds %j', (facets, ids) => expect(search(facets)).toEqual(ids));

  test('no result filter tells how a sealed question went', () => {
    expect(search({ result: 'wrong' }, ['q0'])).toEqual([]);
    expect(search({}, ['q0'])).toContain('q0');
  });
});

test('a saved filter needs a name of its own', () => {
  const schema = newFilterNameSchema([{ name: 'Obesità', filter: NO_FILTER }]);
  const accepted = ['  ', ' obesita ', ' Aorta '].map(
    name => schema.safeParse({ name }).data?.name,
  );
  expect(accepted).toEqual([undefined, undefined, 'Aorta']);
});
