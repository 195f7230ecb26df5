import type { Command } from 'commander';
import { readAddresses } from '../classList';
import { enrol, unenrol } from '../enrolment';
import { counted, figure } from '../wording';
import { examplesText } from './examples';
import { asLines, type Terminal } from './terminal';
import { withDatabase } from './withDatabase';

export function addEnrolmentCommands(
  program: Command,
  terminal: Terminal,
): void {
  const command = (name: 'enrol' | 'unenrol'): Command =>
    program
      .command(name)
      .argument(
        '<email-or-file...>',
        'addresses, or a class list (.xlsx, .csv or .txt)',
      )
      .addHelpText('after', examplesText(name));

  command('enrol')
    .description('give students every simulation and the whole bank')
    .action(async (sources: string[]) => {
      const addresses = await readAddresses(sources);
      const { changed, unchanged } = await withDatabase(terminal, db =>
        enrol(db, addresses),
      );
      terminal.writeOut(
        asLines([
          `${counted(changed.length, 'address')} enrolled, ${figure(unchanged.length)} enrolled already.`,
          'Enrolment takes effect once a student has registered and confirmed the address.',
        ]),
      );
    });

  command('unenrol')
    .description('end enrolments; the students keep their results')
    .action(async (sources: string[]) => {
      const addresses = await readAddresses(sources);
      const { changed, unchanged } = await withDatabase(terminal, db =>
        unenrol(db, addresses),
      );
      terminal.writeOut(
        asLines([
          ...unchanged.map(address => `${address} was not enrolled.`),
          `${counted(changed.length, 'enrolment')} ended.`,
        ]),
      );
    });
}
