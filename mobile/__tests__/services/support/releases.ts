import { collections, fieldsOf, firstVocabulary } from '@waterops/domain';

const knownAtFirst = firstVocabulary.collections;

function cutToFirstRelease(tables) {
  for (const name of collections) {
    const { fields, rows } = tables[name];
    const isKnown = (_, at) => knownAtFirst[name].includes(fields[at]);
    tables[name] = knownAtFirst[name] && {
      fields: fields.filter(isKnown),
      rows: rows.map(row => row.filter(isKnown)),
    };
  }
}

/** Lets a test change each answer of the server's on its way to the device. */
export function rewriteAnswers(link, rewrite) {
  const { serve } = link;
  link.serve = async request => {
    const reply = await serve(request);
    if (reply.status === 200) {
      rewrite(reply.data, request);
    }
    return reply;
  };
}

/** While `isOld()`, the server's answers hold only what the first release knew. */
export function ageServer(link, isOld) {
  rewriteAnswers(link, (data, { path }) => {
    if (isOld() && (path === '/sync' || data.changed)) {
      cutToFirstRelease(data.changed ?? data);
      delete data.speaks;
    }
  });
}

/** Leaves a stopped device's rows as an upgrade from the first release finds them. */
export async function forgetNewerFields({ disk }) {
  const statements = [
    "DELETE FROM meta WHERE key IN ('vocabulary', 'heldTerms')",
  ];
  for (const name of collections) {
    const columns = await disk.query(`PRAGMA table_info(${name})`);
    const added = columns.filter(
      column =>
        fieldsOf(name).includes(column.name) &&
        !knownAtFirst[name]?.includes(column.name),
    );
    statements.push(
      ...(knownAtFirst[name]
        ? added.map(
            column =>
              `UPDATE ${name} SET ${column.name} = ${column.dflt_value}`,
          )
        : [`DELETE FROM ${name}`]),
    );
  }
  await disk.execute(statements.map(sql => ({ sql })));
}
