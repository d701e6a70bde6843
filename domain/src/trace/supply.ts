import { entryIn } from './inlets';
import { Division, isGate, middleOf, wellsIn } from './pieces';
import type { Piece } from './pieces';
import { xyAt } from './pipe';
import type { Xy } from './plane';
import { reachable } from './reachable';
import { search } from './search';
import { isInside, touches } from './section';
import type { Section } from './section';
import type { Survey } from './survey';
import type { TraceAsset } from './types';

function holdsSource(piece: Piece, alsoRunning?: ReadonlySet<string>): boolean {
  return (
    entryIn(piece) !== undefined ||
    wellsIn(piece).some(
      ({ asset }) => asset.status !== 'stopped' || alsoRunning?.has(asset.id),
    )
  );
}

/** How water reaches the pipes around a section, before it is shut off and after. */
export class Supply {
  private readonly division: Division;
  /** Whether each piece searched so far keeps a source once the section is shut off. */
  private readonly staysFed = new Map<Piece, boolean>();
  /** The last side found to stay fed, which is nearer to the other sides than most sources. */
  private fedSide: Xy[] = [];

  constructor(
    private readonly survey: Survey<TraceAsset>,
    private readonly section: Section,
    private readonly shut: ReadonlySet<string>,
    private readonly sources: readonly Xy[],
  ) {
    this.division = new Division(
      ({ id, status }) => status === 'closed' || section.valveIds.has(id),
    );
  }

  async lostPieces(): Promise<Piece[] | 'noSource' | 'tooLarge'> {
    const own = [...this.section.inside.keys()]
      .flatMap(pipe => this.division.piecesOf(pipe))
      .filter(piece => touches(this.section, piece));
    // A listed valve also cuts any line that only crosses the section there.
    const listed = [...this.section.valveIds].flatMap(
      id => this.survey.assets.get(id)?.on ?? [],
    );
    const links =
      (await this.survey.extendAlong(listed.map(({ pipe }) => pipe))) &&
      (await this.explore([
        ...own,
        ...listed.map(at => this.division.pieceAt(at)),
      ]));
    if (!links) {
      return 'tooLarge';
    }
    const feeders = [...links.keys()].filter(
      piece => this.staysFed.get(piece) || holdsSource(piece, this.shut),
    );
    const wasFed = reachable(feeders, piece => links.get(piece) ?? []);
    const lost = [...wasFed].filter(
      piece => this.staysFed.get(piece) === false,
    );
    if (own.some(piece => wasFed.has(piece))) {
      return lost;
    }
    // The water is off already, unless no pipe leads to a known source at all.
    const piped = await search(this.survey, this.division, {
      start: own[0],
      targets: this.sources,
      mayEnter: () => true,
      isGoal: piece => holdsSource(piece),
    });
    if (!piped) {
      return 'tooLarge';
    }
    return piped.found ? lost : 'noSource';
  }

  private wasOpen({ cuts }: Piece): boolean {
    return cuts.every(
      ({ asset }) => asset.status !== 'closed' || this.shut.has(asset.id),
    );
  }

  /**
   * Goes out from the section by the ways that were open, as far as the first
   * pieces that stay fed. Gives each piece met, with those that it passed water to.
   */
  private async explore(
    starts: Piece[],
  ): Promise<Map<Piece, Piece[]> | undefined> {
    const links = new Map(
      starts
        .filter(piece => this.wasOpen(piece))
        .map(piece => [piece, [] as Piece[]]),
    );
    for (const [piece, linked] of links) {
      if (!(await this.settle(piece))) {
        return undefined;
      }
      if (this.staysFed.get(piece)) {
        continue;
      }
      if (!(await this.survey.extendAround([piece]))) {
        return undefined;
      }
      for (const next of this.division.neighbours(piece)) {
        if (this.wasOpen(next)) {
          const back = links.get(next) ?? [];
          links.set(next, back);
          back.push(piece);
          linked.push(next);
        }
      }
    }
    return links;
  }

  /** Finds out whether a piece beyond the section stays fed. False if a line is too long to follow. */
  private async settle(start: Piece): Promise<boolean> {
    const isBeyond = (piece: Piece): boolean =>
      !isGate(piece) && !isInside(this.section, middleOf(piece));
    if (this.staysFed.has(start) || !isBeyond(start)) {
      return true;
    }
    const result = await search(this.survey, this.division, {
      start,
      targets: [...this.fedSide, ...this.sources],
      mayEnter: isBeyond,
      isGoal: piece => this.staysFed.get(piece) || holdsSource(piece),
    });
    result?.reached.forEach(piece => this.staysFed.set(piece, result.found));
    if (result?.found) {
      this.fedSide = [xyAt(start.pipe, start.from)];
    }
    return result !== undefined;
  }
}
