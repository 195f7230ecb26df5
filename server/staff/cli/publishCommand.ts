import type { Command } from 'commander';
import { StaffError } from '../findings';
import { publishFile, type FileOptions } from '../publish';
import { examplesText } from './examples';
import { reportText } from './reportText';
import { progressOn, type Terminal } from './terminal';
import { parseDate, parseFilled, parseMinutes } from './values';
import { withDatabase } from './withDatabase';

export function addPublishCommand(program: Command, terminal: Terminal): void {
  program
    .command('publish')
    .description('add or correct questions, or publish them as a simulation')
    .argument(
      '<file>',
      'a sheet (.xlsx or .csv) with one question a row, or a .json file',
    )
    .option('--dry-run', 'check and report, but change nothing')
    .option('--regrade', 'allow a changed key, and score its sittings again')
    .option(
      '--images <folder>',
      "where image paths start from (default: the file's folder)",
    )
    .optionsGroup('For a sheet:')
    .option('--free', 'open it to candidates who are not enrolled')
    .option('--no-free', 'close it to them again')
    .option('--bank', "let a simulation's questions into the practice bank")
    .optionsGroup('For a sheet that is a simulation:')
    .option('--simulation <id>', 'its short name, without spaces', parseFilled)
    .option('--title <text>', 'the title that candidates see', parseFilled)
    .option('--password <text>', 'the password that opens it', parseFilled)
    .option(
      '--minutes <number>',
      'its duration (default: 210 for 140 questions)',
      parseMinutes,
    )
    .option(
      '--at <date>',
      'when it appears, in Italian time (default: now)',
      parseDate,
    )
    .option(
      '--instructions <text>',
      'in place of the standard Italian instructions',
    )
    .addHelpText('after', examplesText('publish'))
    .action(
      async (
        file: string,
        { images, ...options }: FileOptions & { images?: string },
        command: Command,
      ) => {
        // Without the "--", npm keeps an option for itself, and a dry run would publish.
        if (
          command.options.some(
            option =>
              `npm_config_${option.name().replace('-', '_')}` in terminal.env,
          )
        ) {
          throw new StaffError(
            'The options did not arrive. Put two dashes before the command: npm run staff -- publish …',
          );
        }
        const report = await withDatabase(terminal, db =>
          publishFile(db, file, {
            ...options,
            imageFolder: images,
            progress: progressOn(terminal),
          }),
        );
        terminal.writeOut(reportText(report, options.dryRun ?? false));
      },
    );
}
