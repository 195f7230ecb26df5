import { writeFile } from 'node:fs/promises';
import { InvalidArgumentError, type Command } from 'commander';
import { StaffError } from '../findings';
import { inventPassword, setPassword } from '../password';
import { ranking, rankingCsv } from '../results';
import { counted, messageOf } from '../wording';
import { examplesText } from './examples';
import { unstatedPasswordLines } from './reportText';
import { asLines, type Terminal } from './terminal';
import { parseFilled } from './values';
import { withDatabase } from './withDatabase';

/** Also keeps a slip from overwriting the workbook of questions. */
function parseCsvName(path: string): string {
  if (/\.csv$/i.test(path)) return path;
  throw new InvalidArgumentError('Its name must end in .csv.');
}

export function addSimulationCommands(
  program: Command,
  terminal: Terminal,
): void {
  program
    .command('password')
    .description("change a simulation's password")
    .argument('<simulation>', 'its id')
    .argument('[password]', 'leave it out to have one made up', parseFilled)
    .addHelpText('after', examplesText('password'))
    .action(async (id: string, password: string = inventPassword()) => {
      const paper = await withDatabase(terminal, db =>
        setPassword(db, id, password),
      );
      terminal.writeErr(asLines(unstatedPasswordLines(paper)));
      terminal.writeOut(`The password of ${id} is now: ${password}\n`);
    });

  program
    .command('results')
    .description("give a simulation's ranking, as a CSV for Excel")
    .argument('<simulation>', 'its id')
    .option(
      '--out <file>',
      'save it in this .csv file; to use > instead, run "npm run --silent staff"',
      parseCsvName,
    )
    .addHelpText('after', examplesText('results'))
    .action(async (id: string, { out }: { out?: string }) => {
      const placings = await withDatabase(terminal, db => ranking(db, id));
      const csv = rankingCsv(placings);
      if (out === undefined) return terminal.writeOut(csv);
      await writeFile(out, csv).catch((error: unknown) => {
        throw new StaffError(
          `${out} cannot be written (${messageOf(error)}). Check its folder, and close it if it is open in Excel.`,
        );
      });
      terminal.writeOut(
        `The ranking of ${counted(placings.length, 'candidate')} is in ${out}.\n`,
      );
    });
}
