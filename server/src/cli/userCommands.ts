import { text } from 'node:stream/consumers';
import { roles } from '@waterops/domain';
import type { Role, User } from '@waterops/domain';
import { Option } from 'commander';
import type { Command } from 'commander';
import { emptyZonesNote, everyZone, zonesInWords } from '../accounts/coverage';
import { accountEventsOf } from '../accounts/events';
import { generatePassword, hashPassword } from '../accounts/passwords';
import { replacePassword, signOutEverywhere } from '../accounts/signIns';
import { addUser, changeUser, listUsers, requireUser } from '../accounts/users';
import { listZones } from '../accounts/zones';
import type { Reader, Writer } from '../store/types';
import { parseList } from './parseList';
import { print, printColumns } from './output';
import { withStore } from './withStore';

interface SetOptions {
  name?: string;
  role?: Role;
  zones?: string[];
  passwordStdin?: boolean;
  generatePassword?: boolean;
}

interface AddOptions extends SetOptions {
  name: string;
  role: Role;
  inactive?: boolean;
}

const write = <T>(work: (writer: Writer) => Promise<T>): Promise<T> =>
  withStore(store => store.write(work));

const nameOption = (): Option =>
  new Option('--name <name>', 'the full name that colleagues see');

const roleOption = (): Option =>
  new Option('--role <role>', 'what the user may do').choices(roles);

const zonesOption = (): Option =>
  new Option(
    '--zones <ids>',
    'zone ids with commas between, or "all" for every present one; "" is all zones for a manager and none for others',
  ).argParser(parseList);

const passwordOption = (): Option =>
  new Option('--password-stdin', 'read the password from standard input');

async function newPassword(
  options: SetOptions,
): Promise<{ hash: string; generated?: string }> {
  if (options.passwordStdin) {
    const typed = (await text(process.stdin)).replace(/\r?\n$/, '');
    return { hash: await hashPassword(typed) };
  }
  const generated = generatePassword();
  return { hash: await hashPassword(generated), generated };
}

/** "all" stands for every zone, unless one has that id. */
async function zoneIdsOf(
  reader: Reader,
  given: string[] | undefined,
  role: Role,
): Promise<string[] | undefined> {
  const zones = await listZones(reader);
  const saysAll = given?.some(
    word =>
      word.toLowerCase() === 'all' && !zones.some(({ id }) => id === word),
  );
  return saysAll ? everyZone(role, zones) : given;
}

function printUser(verb: string, user: User, generatedPassword?: string): void {
  const state = user.active ? 'active' : 'inactive';
  print(
    `${verb} ${user.email}: ${user.role}, ${state}, zones: ${zonesInWords(user)}.`,
  );
  const note = emptyZonesNote(user);
  if (note) {
    print(note);
  }
  if (generatedPassword) {
    print(`Password: ${generatedPassword}`);
  }
}

async function add(email: string, options: AddOptions): Promise<void> {
  const password = await newPassword(options);
  const user = await write(async writer =>
    addUser(writer, {
      email,
      fullName: options.name,
      role: options.role,
      zoneIds: await zoneIdsOf(writer, options.zones, options.role),
      active: !options.inactive,
      passwordHash: password.hash,
    }),
  );
  printUser('Added', user, password.generated);
}

async function set(email: string, options: SetOptions): Promise<void> {
  if (Object.keys(options).length === 0) {
    throw new Error(
      'Nothing to change. Give --name, --role, --zones, --password-stdin or --generate-password.',
    );
  }
  const { name: fullName, role, zones } = options;
  const password =
    options.passwordStdin || options.generatePassword
      ? await newPassword(options)
      : undefined;
  const user = await write(async writer => {
    if (password) {
      await replacePassword(writer, email, password.hash);
    }
    const before = await requireUser(writer, email);
    const zoneIds = await zoneIdsOf(writer, zones, role ?? before.role);
    return changeUser(writer, email, { fullName, role, zoneIds });
  });
  printUser('Changed', user, password?.generated);
}

async function setActive(email: string, active: boolean): Promise<void> {
  const user = await write(writer => changeUser(writer, email, { active }));
  printUser('Changed', user);
}

async function signOut(email: string): Promise<void> {
  const ended = await write(writer => signOutEverywhere(writer, email));
  print(`Signed ${email} out everywhere. Sign-ins ended: ${ended}.`);
}

async function list({ json }: { json?: boolean }): Promise<void> {
  const users = await withStore(listUsers);
  if (json) {
    return print(JSON.stringify(users, null, 2));
  }
  printColumns([
    ['EMAIL', 'ROLE', 'ACTIVE', 'ZONES', 'NAME'],
    ...users.map(user => [
      user.email,
      user.role,
      user.active ? 'yes' : 'no',
      zonesInWords(user),
      user.fullName,
    ]),
  ]);
}

async function history(email: string): Promise<void> {
  const events = await withStore(async store =>
    accountEventsOf(store, (await requireUser(store, email)).id),
  );
  printColumns([
    ['TIME', 'EVENT', 'DETAIL'],
    ...events.map(({ at, event, detail }) => [at, event, detail]),
  ]);
}

export function registerUserCommands(program: Command): Command {
  const user = program.command('user').description('manage staff accounts');
  const onAccount = (name: string, description: string): Command =>
    user
      .command(name)
      .description(description)
      .argument('<email>', "the account's e-mail address");

  onAccount('add', 'create an account; prints a password unless given one')
    .addOption(nameOption().makeOptionMandatory())
    .addOption(roleOption().makeOptionMandatory())
    .addOption(zonesOption())
    .option('--inactive', 'do not let the user in until activated')
    .addOption(passwordOption())
    .action(add);
  onAccount('set', 'change an account; a new password ends its sign-ins')
    .addOption(nameOption())
    .addOption(roleOption())
    .addOption(zonesOption())
    .addOption(passwordOption().conflicts('generatePassword'))
    .option('--generate-password', 'make a new password and print it')
    .action(set);
  onAccount('activate', 'let the user in, with a new sign-in').action(
    (email: string) => setActive(email, true),
  );
  onAccount('deactivate', 'shut the user out; their unsent work waits').action(
    (email: string) => setActive(email, false),
  );
  onAccount('sign-out', 'end every sign-in, as after a lost phone').action(
    signOut,
  );
  onAccount('history', "show the account's changes and sign-ins").action(
    history,
  );
  user
    .command('list')
    .description('list the accounts')
    .option('--json', 'print an array of user records')
    .action(list);
  return user;
}
