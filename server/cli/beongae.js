#!/usr/bin/env node
import { Command } from 'commander';
import { OperatorError } from '../runtime/OperatorError.js';

// A command's code loads only when it runs, which keeps the others quick.
const run =
  (file, name) =>
  async (...args) =>
    (await import(file))[name](...args);

const program = new Command('beongae').description(
  'Neighborhood meetups with a live chat. Settings come from the environment.'
);

program
  .command('demo')
  .description('run the whole app on an embedded database, with the sign-in code 000000')
  .option('--empty', 'add no sample neighbors, places or meetups')
  .action(run('./demo.js', 'demo'));

program.command('serve').description('run the real service').action(run('./serve.js', 'serve'));

const moderator = program.command('moderator').description('say who may review reports');
moderator
  .command('grant <phone>')
  .description("make this number's account a moderator")
  .action(run('./accounts.js', 'grant'));
moderator
  .command('revoke <phone>')
  .description("make this number's account a member again")
  .action(run('./accounts.js', 'revoke'));

program
  .command('erase <phone>')
  .description('delete a banned account, whose user cannot sign in to do so')
  .action(run('./accounts.js', 'erase'));

program
  .command('export <phone>')
  .description("print all that is held of this number's account, as JSON")
  .action(run('./accounts.js', 'exportData'));

program
  .command('birth-date <phone> <date>')
  .description("correct the birth date of this number's account")
  .action(run('./accounts.js', 'correctBirthDate'));

program
  .command('stats')
  .description('print counts by week, and how many reports are open')
  .option('--weeks <N>', 'how many weeks', '8')
  .action(run('./stats.js', 'statsCommand'));

program
  .command('sign-out-everyone')
  .description('end every session, as after a restore; sanctions stay linked')
  .action(run('./signOut.js', 'signOutEveryoneCommand'));

program
  .command('sms')
  .description('check the SMS gateway')
  .command('test <phone>')
  .description('send this number a sign-in text and a news text')
  .action(run('./sms.js', 'testSms'));

const importing = program.command('import').description('load public data');

importing
  .command('boundaries')
  .description('load dong boundaries for the ground that they cover, all or nothing')
  .argument('[PATH...]', 'GeoJSON files or folders; with none, download the nationwide edition')
  .option('--replace', 'retire every dong that these files lack, wherever it is')
  .action(run('./importBoundaries.js', 'importBoundariesCommand'));

importing
  .command('places')
  .description('add places to the venue search')
  .argument('<FILE...>', 'CSV files with a name, a latitude and a longitude')
  .option('--name-column <HEADING>', 'the column that holds the names, where that is unclear')
  .action(run('./importPlaces.js', 'importPlacesCommand'));

try {
  await program.parseAsync();
} catch (error) {
  // A system error (a port in use, a refused connection) says enough in its message.
  console.error(error instanceof OperatorError || error.syscall ? error.message : error);
  process.exit(1);
}
