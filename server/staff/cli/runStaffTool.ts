import { Command, CommanderError } from 'commander';
import { StaffError } from '../findings';
import { counted, messageOf } from '../wording';
import { addEnrolmentCommands } from './enrolmentCommands';
import { examplesText } from './examples';
import { addPublishCommand } from './publishCommand';
import { addSimulationCommands } from './simulationCommands';
import { asLines, type Terminal } from './terminal';

/** Runs one command, and gives its exit status. */
export async function runStaffTool(
  words: readonly string[],
  terminal: Terminal,
): Promise<number> {
  const program = new Command('npm run staff --')
    .description(
      "Publishes Corsia's questions and simulations, and enrols its students, in the database that the setting DATABASE_URL names.",
    )
    .configureOutput({
      writeOut: terminal.writeOut,
      writeErr: terminal.writeErr,
    })
    .showHelpAfterError(
      'Add --help to see how the command is written. Text with spaces needs "quotation marks".',
    )
    .addHelpText('after', examplesText())
    .exitOverride();
  addPublishCommand(program, terminal);
  addSimulationCommands(program, terminal);
  addEnrolmentCommands(program, terminal);

  try {
    await program.parseAsync(words, { from: 'user' });
    return 0;
  } catch (error) {
    if (error instanceof CommanderError) return error.exitCode;
    terminal.writeErr(
      asLines(
        error instanceof StaffError
          ? [
              ...error.problems,
              `${counted(error.problems.length, 'problem')}. Nothing was changed.`,
            ]
          : [
              `The command stopped: ${messageOf(error)}`,
              'Nothing is ever left half done, so it is safe to run it again.',
            ],
      ),
    );
    return 1;
  }
}
