import { runStaffTool } from './cli/runStaffTool';

// npm runs a script in the project's folder. Paths are meant from where it was typed.
process.chdir(process.env.INIT_CWD ?? '.');

runStaffTool(process.argv.slice(2), {
  env: process.env,
  writeOut: text => process.stdout.write(text),
  writeErr: text => process.stderr.write(text),
}).then(status => {
  process.exitCode = status;
});
