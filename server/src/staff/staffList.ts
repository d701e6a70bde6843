import { limits, nameInput, roles, searchForm } from '@waterops/domain';
import type { Role, User, Zone } from '@waterops/domain';
import { emailInput } from '../accounts/users';
import { missingColumn } from '../import/headings';
import { printable, quoted, RowProblem, tryRow } from '../import/problems';
import type { InvalidRow } from '../import/problems';
import { readTable } from '../import/readTable';
import { checkLettersKept } from '../import/rows/fields';
import { zoneCellReader } from './zoneCell';

/** Without `active`, a new account is active and an old one stays as it is. */
export type ListedUser = Omit<User, 'id' | 'active'> & { active?: boolean };

export interface ListOptions {
  encoding?: string;
  layer?: string;
}

/** Each new account costs a slow hash. */
const MOST_ROWS = 10_000;

const headings = {
  email:
    'email email_address work_email mail البريد_الإلكتروني البريد الإيميل إيميل',
  name: 'full_name name employee_name staff_name employee الاسم_الكامل الاسم اسم_الموظف الموظف',
  role: 'role الدور الصلاحية job_title position job الوظيفة المسمى_الوظيفي',
  zones:
    'zones zone zone_ids zone_id zone_names zone_name districts district areas area المناطق المنطقة',
  active:
    'active enabled مفعل نشط فعال account_status حالة_الحساب status الحالة',
};
const REQUIRED = ['email', 'name', 'role', 'zones'] as const;

const roleWords: Record<Role, string[]> = {
  inspector: ['inspector', 'مفتش', 'مفتشة'],
  supervisor: ['supervisor', 'مشرف', 'مشرفة'],
  manager: ['manager', 'مدير', 'مديرة'],
};
const activeWords = {
  yes: ['yes', 'y', 'true', '1', 'active', 'نعم', 'مفعل', 'نشط', 'فعال'],
  no: [
    'no',
    'n',
    'false',
    '0',
    'inactive',
    'لا',
    'غير مفعل',
    'غير نشط',
    'غير فعال',
    'معطل',
  ],
};

function meaningOf<Meaning extends string>(
  cell: string,
  words: Record<Meaning, string[]>,
): Meaning | undefined {
  return (Object.keys(words) as Meaning[]).find(meaning =>
    words[meaning].map(searchForm).includes(searchForm(cell)),
  );
}

function refuse(cause: string): never {
  throw new RowProblem(cause);
}

function userIn(
  cells: Record<keyof typeof headings, string>,
  readZones: ReturnType<typeof zoneCellReader>,
): ListedUser {
  const email =
    emailInput.safeParse(cells.email).data ??
    refuse(`${quoted(cells.email)} is not an e-mail address`);
  const fullName =
    nameInput.safeParse(cells.name.normalize().replace(/\s+/g, ' ')).data ??
    refuse(`a name needs 1 to ${limits.nameMax} characters`);
  checkLettersKept(fullName, 'the name');
  if (printable(fullName) !== fullName) {
    refuse(`the name ${quoted(fullName)} holds control characters`);
  }
  const role =
    meaningOf(cells.role, roleWords) ??
    refuse(`the role ${quoted(cells.role)} is none of ${roles.join(', ')}`);
  const active =
    cells.active &&
    (meaningOf(cells.active, activeWords) ??
      refuse(
        `${quoted(cells.active)} does not say whether the account is active. Use yes or no`,
      ));
  return {
    email,
    fullName,
    role,
    zoneIds: readZones(cells.zones, role),
    active: active ? active === 'yes' : undefined,
  };
}

/** Everyone on the list, or an error that names each row at fault. */
export async function readStaffList(
  path: string,
  options: ListOptions,
  zones: readonly Zone[],
): Promise<ListedUser[]> {
  const table = await readTable(path, headings, options);
  const missing = REQUIRED.filter(field => !table.found.includes(field));
  if (missing.length > 0) {
    throw missingColumn(
      missing.join(' or '),
      table.headings,
      `Head the columns ${REQUIRED.join(', ')}.`,
    );
  }
  if (table.rows.length > MOST_ROWS) {
    throw new Error(
      `A staff list holds up to ${MOST_ROWS} rows. Split it and import each part.`,
    );
  }

  const readZones = zoneCellReader(zones);
  const users: ListedUser[] = [];
  const rowOfEmail = new Map<string, number>();
  const invalid: InvalidRow[] = [];
  for (const { number, fault, values } of table.rows) {
    tryRow(number, invalid, () => {
      const user = fault ? refuse(fault) : userIn(values, readZones);
      if (rowOfEmail.has(user.email)) {
        refuse(`${user.email} is also in row ${rowOfEmail.get(user.email)}`);
      }
      rowOfEmail.set(user.email, number);
      users.push(user);
    });
  }
  if (invalid.length > 0) {
    throw new Error(
      [
        ...invalid.map(({ row, cause }) => `Row ${row}: ${cause}.`),
        'Nothing was imported.',
      ].join('\n'),
    );
  }
  return users;
}
