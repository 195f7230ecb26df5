import { sampleContent } from '../../dev/content';
import { expect, test } from './support';
import { practiseOne, publishOwnPaper, sitOwnPaper } from './support/ownPaper';
import { button } from './support/sitting';

const { subjectId, topicId } = sampleContent.questions.find(
  question => question.subjectId === 'pediatria',
)!;
const pediatric = { subjectId, topicId };

test('an attempt is reviewed by subject and mistakes, and another deleted', async ({
  school,
  api,
  phone,
}) => {
  await publishOwnPaper(school, [
    { commentary: '' },
    pediatric,
    pediatric,
    pediatric,
  ]);
  await sitOwnPaper(api, [1, 0, 2, null]);
  await practiseOne(api, 'q0', 0, new Date(Date.now() - 120_000));
  const page = await phone.open();
  await page.getByRole('tab', { name: 'Revisione' }).click();
  const attempts = button(page, /^(Esercitazione|Prova su misura)/);
  await expect(attempts).toHaveText([/1\.00 \/ 1/, /0\.50 \/ 4/]);

  await button(page, /^Elimina: Esercitazione/).click();
  await button(page, 'Annulla').click();
  await button(page, /^Elimina: Esercitazione/).click();
  await button(page, 'Elimina la prova').click();
  await expect(attempts).toHaveText([/Prova su misura/]);
  await expect
    .poll(() => api.listQuestionStats())
    .toContainEqual(
      expect.objectContaining({
        questionId: 'q0',
        seen: 1,
        lastResult: 'wrong',
      }),
    );

  await button(page, /^Rivedi le domande/).click();
  const cards = page.getByRole('article');
  const card = (number: number) =>
    cards.filter({ hasText: `Quesito ${number}` });
  await expect(card(1)).toContainText('PrimaRisposta corretta');
  await expect(card(1)).not.toContainText(/Commento|Quinta/);
  await card(1)
    .getByRole('button', { name: 'Mostra tutte le risposte' })
    .click();
  await expect(card(1)).toContainText('Quinta');

  await button(page, 'Materia').click();
  await page.getByRole('radio', { name: 'Pediatria' }).click();
  await page.getByRole('checkbox', { name: 'Solo errate o in bianco' }).check();
  await expect(cards).toHaveCount(2);
  await expect(card(3)).toHaveText(
    /Errata.*TerzaLa tua risposta.*Spiegazione 3/,
  );
  await expect(card(4)).toHaveText(/In bianco.*Spiegazione 4/);

  await card(3).getByRole('checkbox', { name: 'Preferita' }).check();
  await expect
    .poll(() => api.listFavorites())
    .toMatchObject([{ questionId: 'q2' }]);
  await button(page, /^Esercitati/).click();
  await expect(
    page.getByRole('heading', { name: 'Domanda 1 di 2' }),
  ).toBeVisible();
});
