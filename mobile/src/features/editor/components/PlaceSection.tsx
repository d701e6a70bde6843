import { lengthInMetres, toPosition } from '@waterops/domain';
import type { Point } from '@waterops/domain';
import { useCallback, useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { joinFacts, useTranslation } from '../../../i18n';
import { zooms } from '../../../services/map';
import type { Focus, Overlay } from '../../../services/map';
import {
  ButtonRow,
  Field,
  Panel,
  PushButton,
  Section,
} from '../../../shared/components';
import { problemText, useFormat, useWideLayout } from '../../../shared/utils';
import { NetworkMap } from '../../map';
import { typedPointSchema } from '../formValues';
import type { Fields } from '../hooks/useAssetForm';
import { useLineDrawing } from '../hooks/useLineDrawing';
import { usePosition } from '../hooks/usePosition';
import { snap } from '../snapping';
import { CoordinateFields } from './CoordinateFields';

interface PlaceSectionProps {
  fields: Fields;
  targetId: string;
  opening: Focus | undefined;
}

function draftOverlay(points: readonly Point[]): Overlay {
  const coordinates = points.map(toPosition);
  const geometries: Overlay['features'][number]['geometry'][] = coordinates.map(
    position => ({ type: 'Point', coordinates: position }),
  );
  if (coordinates.length > 1) {
    geometries.unshift({ type: 'LineString', coordinates });
  }
  return {
    type: 'FeatureCollection',
    features: geometries.map(geometry => ({
      type: 'Feature',
      geometry,
      properties: { look: 'draft' },
    })),
  };
}

/** Where an asset stands or a line runs. One map serves both, so changing the type keeps the view. */
export function PlaceSection({
  fields,
  targetId,
  opening,
}: PlaceSectionProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isWide = useWideLayout();
  const isLine =
    useWatch({ control: fields.control, name: 'type' }) === 'waterLine';
  const [focus, setFocus] = useState(opening);
  const position = usePosition(
    fields,
    useCallback(centre => setFocus({ centre, zoom: zooms.asset }), []),
  );
  const line = useLineDrawing(fields);
  const { points } = line;
  const overlay = useMemo(
    () =>
      draftOverlay(isLine ? points : position.point ? [position.point] : []),
    [isLine, points, position.point],
  );

  const addTypedPoint = (): void => {
    const { data: point, error } = typedPointSchema.safeParse(
      fields.getValues(),
    );
    fields.clearErrors(['lat', 'lng']);
    for (const { path, message } of error?.issues ?? []) {
      fields.setError(path[0] as keyof Point, { message });
    }
    if (point) {
      line.add({ point });
    }
  };

  const drawn =
    points.length === 0
      ? t('editor.route.snapping')
      : joinFacts(
          t('editor.route.points', { count: points.length }),
          points.length > 1 &&
            t('editor.route.metres', {
              metres: format.number(Math.round(lengthInMetres(points))),
            }),
          line.joins && t('editor.route.joined', { code: line.joins }),
        );
  const words = isLine ? 'route' : 'position';

  return (
    <Section title={t(`editor.${words}.title`)}>
      <Field
        label={t(`editor.${words}.instruction`)}
        hint={isLine ? drawn : undefined}
        error={isLine ? problemText(t, line.error) : undefined}
      >
        <Panel flush style={[styles.map, isWide && styles.tall]}>
          <NetworkMap
            focus={focus}
            overlay={overlay}
            onPress={(tap, hits) =>
              isLine && line.add(snap(tap, hits, targetId))
            }
            onLongPress={point => isLine || position.place(point)}
          />
        </Panel>
      </Field>
      {isLine && (
        <ButtonRow>
          <PushButton
            grow
            variant="outline"
            icon="arrow-undo"
            label={t('editor.route.undo')}
            disabled={!line.canUndo}
            onPress={line.undo}
          />
          <PushButton
            grow
            variant="outline"
            label={t('editor.route.clear')}
            disabled={points.length === 0}
            onPress={line.clear}
          />
        </ButtonRow>
      )}
      <CoordinateFields fields={fields} />
      {isLine && (
        <PushButton
          variant="outline"
          icon="add"
          label={t('editor.route.addTyped')}
          onPress={addTypedPoint}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  map: { height: 320, overflow: 'hidden' },
  tall: { height: 420 },
});
