const EXAMPLES = {
  publish: [
    ['Check a sheet, changing nothing', 'domande.xlsx --dry-run'],
    [
      'Add its questions to the practice bank',
      'domande.xlsx --images immagini',
    ],
    [
      'Make a simulation of it',
      'marzo.xlsx --simulation marzo --title "Simulazione di marzo" --password aorta --at "2027-03-01 09:00"',
    ],
    ['After the exam, let its questions into the bank', 'marzo.xlsx --bank'],
    ['Correct a key, and the scores with it', 'marzo.xlsx --regrade'],
  ],
  password: [['Make up a new password', 'marzo']],
  enrol: [['Enrol a class', 'classe.xlsx']],
  unenrol: [['End two enrolments', 'anna@example.it luca@example.it']],
  results: [['Save the ranking for Excel', 'marzo --out graduatoria.csv']],
};

/** The help's last part: one command's examples, or all of them. */
export function examplesText(only?: keyof typeof EXAMPLES): string {
  const examples = Object.entries(EXAMPLES)
    .filter(([command]) => !only || command === only)
    .flatMap(([command, uses]) =>
      uses.map(
        ([purpose, words]) =>
          `  ${purpose}:\n    npm run staff -- ${command} ${words}`,
      ),
    );
  return `\nExamples:\n${examples.join('\n')}\n\nThe guide, with a template sheet, is docs/publishing.md.`;
}
