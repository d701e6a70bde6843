// A record's schema also reads what other releases send. A field added after the
// first release has a `default`, for servers that lack it. A list of words has a
// `catch` if some word can stand in for an unknown one; otherwise the record is left out.
export * from './checks';
export * from './commands';
export * from './jobs';
export * from './network';
export * from './reports';
export * from './staff';
