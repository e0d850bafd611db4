import type { Command } from 'commander';
import { asOperator, type OperatorTx } from './database';
import { addOrganization, describeOrganizations, editOrganization, suspension } from './organizations';
import { addPayout, changeCommission, describeBalances, undoPayout } from './payouts';
import { changeSmsBudget, describeSmsUsage } from './sms';
import { addStaff, describeStaff, removeStaff } from './staff';
import { writeStatement } from './statement';

/** Commander passes a command's arguments, and then its options. */
function print<Given extends unknown[]>(
  command: (tx: OperatorTx, ...given: Given) => Promise<string>,
): (...given: Given) => Promise<void> {
  return async (...given) => console.log(await asOperator((tx) => command(tx, ...given)));
}

function withDetails(command: Command): Command {
  return command
    .option('--name <name>', 'as travellers see it')
    .option('--name-ar <name>', 'its name in Arabic')
    .option('--city <town>', 'its home town')
    .option('--phone <number>', 'the number that travellers call')
    .option('--office <office...>', 'each of its offices, as "town: address" or "town: address | address in Arabic"');
}

function addOrgCommands(org: Command): void {
  withDetails(org.command('add'))
    .description('add one, and print its id')
    .option('--kind <kind>', 'carrier or agency')
    .action(print(addOrganization));
  withDetails(org.command('edit <name-or-id>'))
    .description('change the details that are given')
    .action(print(editOrganization));
  org.command('list').description('list them').action(print(describeOrganizations));
  org
    .command('suspend <name-or-id>')
    .description('stop its sales; what it has sold stays valid')
    .action(print(suspension(true)));
  org
    .command('resume <name-or-id>')
    .description('let it sell again')
    .action(print(suspension(false)));
  org
    .command('commission <name-or-id>')
    .description('set the share that the operator keeps of its wallet sales from now on')
    .option('--percent <percent>', 'from 0 to 100')
    .action(print(changeCommission));
}

function withTransfer(command: Command): Command {
  return command
    .option('--org <name-or-id>', 'the carrier or agency')
    .option('--reference <text>', 'the transfer’s reference');
}

function addPayoutCommands(payout: Command): void {
  payout.command('due').description('list what is due to each').action(print(describeBalances));
  withTransfer(payout.command('add'))
    .description('record a transfer that you have made')
    .option('--amount <MRU>', 'what was sent')
    .option('--advance', 'it was more than is due')
    .action(print(addPayout));
  withTransfer(payout.command('undo'))
    .description('take back one that was recorded by mistake')
    .action(print(undoPayout));
}

function addStaffCommands(staff: Command): void {
  staff
    .command('add')
    .description('let a phone number work for an organisation, or for support; or change its level')
    .option('--phone <number>', 'the mobile number that they sign in with')
    .option('--org <name-or-id>', 'the carrier or agency')
    .option('--level <level>', 'manager (the default for a new member), clerk or driver')
    .option('--support', 'make them a support agent')
    .option('--name <name>', 'their name')
    .action(print(addStaff));
  staff
    .command('remove')
    .description('take the role away at once; they stay a traveller')
    .option('--phone <number>', 'their mobile number')
    .action(print(removeStaff));
  staff.command('list').description('list them').action(print(describeStaff));
}

function addSmsCommands(sms: Command): void {
  sms
    .command('budget')
    .description('set how many messages may go to a country in a day')
    .option(
      '--country <code>',
      'an ISO code such as SN; "other" for each without its own; "abroad" for all foreign ones together',
    )
    .option('--daily <messages>', '0 closes it')
    .action(print(changeSmsBudget));
  sms
    .command('usage')
    .description('list the budgets, with the messages sent and refused')
    .option('--day <YYYY-MM-DD>', 'today unless given')
    .action(print(describeSmsUsage));
}

/** The operator's daily commands. They need only the database. */
export function addOperatorCommands(program: Command): void {
  addOrgCommands(program.command('org').description('manage carriers and rental agencies'));
  addStaffCommands(program.command('staff').description('give and take staff roles'));
  addPayoutCommands(program.command('payout').description('see and settle what is owed to carriers and agencies'));
  addSmsCommands(program.command('sms').description('see and limit what is sent by SMS'));
  program
    .command('statement')
    .description('print an organisation’s takings and refunds as CSV')
    .option('--org <name-or-id>', 'the carrier or agency')
    .option('--from <YYYY-MM-DD>', 'the first day')
    .option('--to <YYYY-MM-DD>', 'the last day, included')
    .action(print(writeStatement));
}
