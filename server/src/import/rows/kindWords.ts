import type { ValveKind } from '@waterops/domain';
import { plainWords, remembering } from './words';

/**
 * Left out on purpose, since utilities use them for several kinds: EPANET's TCV
 * and GPV, "globe", "hydrant", "service", "bypass" and a bare "valve".
 */
const phrasesByKind: Record<ValveKind, string> = {
  shutoff: `shut off, shtff, gate, gv, sluice, sv, butterfly, bfv, ball, plug, knife,
    isolation, isolating, isolator, stop, stop cock, sectional, sectioning, boundary,
    بوابة, بوابي, سكينة, سكين, فراشة, فراشي, كروي, كرة, عزل, إغلاق, غلق, قفل, حجز`,
  air: `air release, air relief, air vent, air, vacuum, av, arv, sav, dav,
    هواء, هوائي, هواية, تهوية, تنفيس, تفريغ هواء, طرد هواء`,
  washout: `wash out, wo, wov, scour, blow off, drain, drainage, flush, flushing, outfall,
    غسيل, غسل, تصريف, تفريغ, صرف, تصفية`,
  check: `check, chk, non return, no return, nrv, reflux, one way,
    عدم رجوع, مانع رجوع, عدم ارتداد, رداد, ردادة`,
  control: `control, pressure reducing, pressure reduction, pressure reducer,
    pressure sustaining, pressure regulating, pressure relief, pressure control,
    flow control, regulating, altitude, float, prv, psv, pbv, fcv,
    تحكم, تخفيض ضغط, خفض ضغط, خافض ضغط, مخفض ضغط, تنظيم ضغط, منظم ضغط, كاسر ضغط, عوامة`,
  other: 'other, آخر, أخرى',
};

/** Words that say nothing about the kind. */
const FILLER =
  plainWords(`valves valve vlv type double single dual orifice acting
  automatic combination kinetic resilient seated seat wedge swing and dn pn mm
  محبس محابس صمام صمامات`).split(' ');
const ARTICLE = /(?<=^| )ال/g;
const LONGEST_LABEL = 120;

const kindByPhrase = new Map(
  Object.entries(phrasesByKind).flatMap(([kind, phrases]) =>
    phrases.split(',').map(phrase => [lettersOf(phrase), kind as ValveKind]),
  ),
);
/** Longest first, and with no spaces, since files write "wash out", "wash-out" and "WashOut". */
const PHRASE = new RegExp(
  [...kindByPhrase.keys(), ...FILLER]
    .sort((a, b) => b.length - a.length)
    .join('|'),
  'g',
);

function lettersOf(text: string): string {
  return plainWords(text).replace(ARTICLE, '').replace(/\P{L}/gu, '');
}

/** None unless every word is known. A "washout gate valve" is a washout. */
export const kindMeant = remembering((text): ValveKind | undefined => {
  const letters = text.length > LONGEST_LABEL ? '' : lettersOf(text);
  const phrases = [...letters.matchAll(PHRASE)].flat();
  const kinds = new Set(
    phrases.flatMap(phrase => kindByPhrase.get(phrase) ?? []),
  );
  if (kinds.size > 1) {
    kinds.delete('shutoff');
  }
  return kinds.size === 1 && phrases.join('') === letters
    ? [...kinds][0]
    : undefined;
});

/** Whether some of its words name a kind that stops no water, as in "Washout to river". */
export function hintsAtOtherKind(text: string): boolean {
  const words = text.slice(0, LONGEST_LABEL).split(/[^\p{L}\p{M}]+/u);
  return words
    .flatMap((word, at) => [word, `${word} ${words[at + 1] ?? ''}`])
    .map(phrase => kindMeant(phrase))
    .some(kind => kind && kind !== 'shutoff' && kind !== 'other');
}
