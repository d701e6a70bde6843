import { boundsOf, lengthInMetres, toPosition } from '@waterops/domain';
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
import type { FormValues } from '../formValues';
import type { AssetForm } from '../hooks/useAssetForm';
import { usePosition } from '../hooks/usePosition';
import type { Opening } from '../opening';
import { snap } from '../snapping';
import { CoordinateFields } from './CoordinateFields';
import { LineJoins, LineUnderAsset } from './Joins';

interface PlaceSectionProps {
  form: AssetForm;
  opening: Opening;
}

function focusOn(values: FormValues): Focus | undefined {
  if (values.points.length > 0) {
    return { bounds: boundsOf(values.points) };
  }
  const centre = typedPointSchema.safeParse(values).data;
  return centre && { centre, zoom: zooms.asset };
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
  form: { fields, targetId, line, addTypedPoint },
  opening: { record, values },
}: PlaceSectionProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isWide = useWideLayout();
  const isLine =
    useWatch({ control: fields.control, name: 'type' }) === 'waterLine';
  const [focus, setFocus] = useState(() => focusOn(values));
  const position = usePosition(
    fields,
    useCallback(centre => setFocus({ centre, zoom: zooms.asset }), []),
  );
  const { points } = line;
  const overlay = useMemo(
    () =>
      draftOverlay(isLine ? points : position.point ? [position.point] : []),
    [isLine, points, position.point],
  );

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
      {!isLine && position.point && (
        <LineUnderAsset point={position.point} onMove={position.place} />
      )}
      {isLine && points.length > 1 && (
        <LineJoins
          id={targetId}
          line={line}
          saved={record && 'points' in record ? record.points : undefined}
        />
      )}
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
