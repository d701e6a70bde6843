import { skipToken } from '@reduxjs/toolkit/query';
import { traceLimits } from '@waterops/domain';
import type { Point } from '@waterops/domain';
import type { ReactElement } from 'react';
import { joinList, useTranslation } from '../../../i18n';
import { AppText, PushButton } from '../../../shared/components';
import type { LineDrawing } from '../hooks/useLineDrawing';
import { useConnectionsQuery, useNearestLineQuery } from '../queries';
import type { NearLine } from '../surroundings';

interface RemarkProps {
  tone: 'success' | 'warning';
  text: string;
}

interface MovableProps {
  point: Point;
  onMove(to: Point): void;
}

interface MissProps extends Pick<MovableProps, 'onMove'> {
  words: 'offLine' | 'endOffLine';
  line: NearLine;
}

interface LineJoinsProps {
  id: string;
  line: LineDrawing;
  /** Its course before this edit. */
  saved: Point[] | undefined;
}

function Remark({ tone, text }: RemarkProps): ReactElement {
  return (
    <AppText variant="label" tone={tone} aria-live="polite">
      {text}
    </AppText>
  );
}

function Miss({
  words,
  line: { code, at, metres },
  onMove,
}: MissProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Remark
        tone="warning"
        text={t(`editor.joins.${words}`, { code, metres: metres.toFixed(1) })}
      />
      <PushButton
        variant="tinted"
        label={t('editor.joins.moveOnto', { code })}
        onPress={() => onMove(at)}
      />
    </>
  );
}

/** Names the line on which a trace will find an asset at this point. */
export function LineUnderAsset({
  point,
  onMove,
}: MovableProps): ReactElement | null {
  const { t } = useTranslation();
  const { data: line } = useNearestLineQuery({ point });
  if (line === undefined) {
    return null;
  }
  if (line === null) {
    return <Remark tone="warning" text={t('editor.joins.noLine')} />;
  }
  return line.isJoined ? (
    <Remark
      tone="success"
      text={t('editor.joins.onLine', { code: line.code })}
    />
  ) : (
    <Miss words="offLine" line={line} onMove={onMove} />
  );
}

function LooseEnd({
  point,
  ownId,
  onMove,
}: MovableProps & { ownId: string }): ReactElement | null {
  const { data: line } = useNearestLineQuery({ point, ownId });
  return line && !line.isJoined && line.metres <= traceLimits.doubtMetres ? (
    <Miss words="endOffLine" line={line} onMove={onMove} />
  ) : null;
}

/** What a trace will find joined to the line as it is drawn, and what it no longer will. */
export function LineJoins({
  id,
  line: { points, move },
  saved,
}: LineJoinsProps): ReactElement | null {
  const { t } = useTranslation();
  const { data: codes } = useConnectionsQuery({ id, points });
  const { data: before } = useConnectionsQuery(
    saved ? { id, points: saved } : skipToken,
  );
  if (!codes) {
    return null;
  }
  const lost = (before ?? []).filter(code => !codes.includes(code));
  return (
    <>
      {codes.length > 0 ? (
        <Remark
          tone="success"
          text={t('editor.joins.some', { codes: joinList(codes) })}
        />
      ) : (
        <Remark tone="warning" text={t('editor.joins.none')} />
      )}
      {lost.length > 0 && (
        <Remark
          tone="warning"
          text={t('editor.joins.lost', { codes: joinList(lost) })}
        />
      )}
      {[0, points.length - 1].map(end => (
        <LooseEnd
          key={end}
          point={points[end]}
          ownId={id}
          onMove={to => move(end, to)}
        />
      ))}
    </>
  );
}
