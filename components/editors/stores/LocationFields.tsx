import { useStore } from '@tanstack/react-form';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import LocateButton from '@/components/catalog/LocateButton';
import StoreMap from '@/components/catalog/StoreMap';
import { FieldGroup, TextField, useBoundField } from '@/components/shared';
import { useMapViewport } from '@/hooks/catalog/useMapViewport';
import { REQUEST_LIMITS } from '@/lib/api/requestLimits';
import type { Coordinates } from '@/lib/device/types';
import {
  type CoordinateAxis,
  formatCoordinate,
  getZoomForRadius,
  parseCoordinate,
  parsePastedPoint,
  parsePoint,
} from '@/lib/editors/coordinates';
import type { StoreValues } from '@/lib/editors/storeValues';

import FieldRow from '../FieldRow';
import type { EditorForm } from '../useEditorForm';

const AXES = ['lat', 'lng'] as const;

interface CoordinateInputProps {
  axis: CoordinateAxis;
  onChangeText: (text: string) => void;
}

function CoordinateInput({ axis, onChangeText }: CoordinateInputProps) {
  const { t } = useTranslation();
  const { value, error } = useBoundField<string>();
  return (
    <TextField
      label={t(`admin.fields.${axis}`)}
      placeholder={t(`editors.stores.coordinateExamples.${axis}`)}
      inputMode="decimal"
      value={value}
      error={error}
      onChangeText={onChangeText}
    />
  );
}

/** Zooms to the delivery area at the start, and again whenever `radiusM` changes. */
function usePinViewport(point: Coordinates | null, radiusM: number) {
  const zoom = getZoomForRadius(radiusM);
  const { viewport, setViewport } = useMapViewport(point && { center: point, zoom });
  const [appliedZoom, setAppliedZoom] = useState(zoom);
  if (point && zoom !== appliedZoom) {
    setAppliedZoom(zoom);
    setViewport({ center: point, zoom });
  }
  return { viewport, centerMap: (center: Coordinates) => setViewport({ center, zoom }) };
}

/** The pin and the typed coordinates, each of which updates the other. */
export default function LocationFields({ form }: { form: EditorForm<StoreValues> }) {
  const { t } = useTranslation();
  const lat = useStore(form.store, ({ values }) => values.lat);
  const lng = useStore(form.store, ({ values }) => values.lng);
  const radiusM = useStore(form.store, ({ values }) =>
    values.hasDelivery ? (values.deliveryRadiusM ?? 0) : 0,
  );
  const point = parsePoint({ lat, lng });
  const { viewport, centerMap } = usePinViewport(point, radiusM);

  function placePin(newPoint: Coordinates) {
    for (const axis of AXES) form.setFieldValue(axis, formatCoordinate(newPoint[axis]));
  }

  function placeAndCenterPin(newPoint: Coordinates) {
    placePin(newPoint);
    centerMap(newPoint);
  }

  function changeCoordinate(axis: CoordinateAxis, text: string) {
    const pastedPoint = parsePastedPoint(text);
    if (pastedPoint) return placeAndCenterPin(pastedPoint);
    form.setFieldValue(axis, text);
    const typedPoint = parsePoint({ lat, lng, [axis]: text });
    if (typedPoint) centerMap(typedPoint);
  }

  function validateCoordinate(axis: CoordinateAxis, text: string) {
    if (parseCoordinate(text, axis) !== null) return undefined;
    return t('editors.form.outOfRange', REQUEST_LIMITS.StoreRequest[axis]);
  }

  return (
    <>
      <FieldGroup hint={t('editors.stores.pinHint')}>
        <StoreMap
          viewport={viewport}
          chosenPoint={point}
          circles={point && radiusM ? [{ id: 'delivery', ...point, radiusM }] : []}
          onMapPress={placePin}
          className="h-56 rounded-card"
        />
        <View className="absolute bottom-3 right-3">
          <LocateButton onLocate={placeAndCenterPin} />
        </View>
      </FieldGroup>
      <FieldRow>
        {AXES.map((axis) => (
          <form.AppField
            key={axis}
            name={axis}
            validators={{ onSubmit: ({ value }) => validateCoordinate(axis, value) }}
          >
            {() => (
              <CoordinateInput axis={axis} onChangeText={(text) => changeCoordinate(axis, text)} />
            )}
          </form.AppField>
        ))}
      </FieldRow>
    </>
  );
}
